import {memo, useState, type ReactElement} from 'react';
import {Image, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {layout} from '../../theme/layout';
import {TILE_COLORS} from '../../theme/palette';
import {themedStyles} from '../../theme/themedStyles';
import {sumOf} from '../../utils/collections';
import {charactersOf, shortName} from '../../utils/names';
import {Text} from '../Text';

/** Below this width there is room for one letter only. */
const WHOLE_NAME_WIDTH = 84;

interface Props {
  name: string;
  image: string | null;
  width: number;
  height?: number;
  radius?: number;
}

function colorFor(name: string): string | undefined {
  return TILE_COLORS[
    sumOf([...name], character => character.charCodeAt(0)) % TILE_COLORS.length
  ];
}

/** An item's photo, cropped to fit. With no photo, or a missing file, a coloured tile with its name. */
export const ItemPicture = memo(function Picture({
  name,
  image,
  width,
  height = width,
  radius = 8,
}: Props): ReactElement {
  const styles = useStyles();
  const {images} = useServices();
  const [missing, setMissing] = useState<string | null>(null);
  const frame = {width, height, borderRadius: radius};
  if (image !== null && image !== missing) {
    return (
      <Image
        aria-hidden
        source={{uri: images.uriOf(image)}}
        fadeDuration={0}
        onError={() => setMissing(image)}
        style={[styles.photo, frame]}
      />
    );
  }
  const roomy = width >= WHOLE_NAME_WIDTH;
  return (
    <View
      aria-hidden
      testID="no-photo"
      style={[
        layout.center,
        styles.tile,
        frame,
        {backgroundColor: colorFor(name)},
      ]}>
      <Text
        bold
        tone="onToast"
        size={roomy ? 'body' : 'large'}
        numberOfLines={4}
        allowFontScaling={false}
        style={styles.name}>
        {roomy ? shortName(name) : charactersOf(name)[0]}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  photo: {backgroundColor: colors.border},
  tile: {padding: 6, overflow: 'hidden'},
  name: {maxWidth: '100%', textAlign: 'center'},
}));
