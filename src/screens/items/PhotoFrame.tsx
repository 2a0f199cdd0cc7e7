import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {useServices} from '../../context/ServicesContext';
import {layout} from '../../theme/layout';
import {themedStyles, usePalette} from '../../theme/themedStyles';

interface Props {
  image: string | null;
  busy: boolean;
  width: number;
  height: number;
}

/** A form's photo, shown whole, or the empty place for one. */
export function PhotoFrame({image, busy, width, height}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = usePalette();
  const {images} = useServices();
  const [missing, setMissing] = useState<string | null>(null);

  let content = (
    <Icon
      name={image === null ? 'image-outline' : 'image-off-outline'}
      size={32}
      tone="secondary"
    />
  );
  if (busy) {
    content = (
      <ActivityIndicator
        aria-label={t('items.photo.copying')}
        color={colors.primary}
      />
    );
  } else if (image !== null && image !== missing) {
    content = (
      <Image
        accessible
        aria-label={t('items.photo.current')}
        source={{uri: images.uriOf(image)}}
        resizeMode="contain"
        onError={() => setMissing(image)}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View style={[layout.center, styles.frame, {width, height}]}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
