import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import type {Size} from '../../domain/hotspots';
import {themedStyles} from '../../theme/themedStyles';

interface Props extends Size {
  name: string;
  onMissing(name: string): void;
}

export const MenuPicture = memo(function Picture({
  name,
  onMissing,
  ...size
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {images} = useServices();
  return (
    <View accessible role="img" aria-label={t('menu.image')}>
      <Image
        aria-hidden
        source={{uri: images.uriOf(name)}}
        fadeDuration={0}
        onError={() => onMissing(name)}
        style={[styles.picture, size]}
      />
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  picture: {borderRadius: 8, backgroundColor: colors.border},
}));
