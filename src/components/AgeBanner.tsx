import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../theme/layout';
import {TIGHT_FONT_SCALE} from '../theme/metrics';
import {themedStyles} from '../theme/themedStyles';
import {Icon} from './Icon';
import {Text} from './Text';

/** Slim enough to fit into the cart bar without moving anything. */
export function AgeBanner(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="alert" style={[layout.center, styles.banner]}>
      <Icon name="card-account-details-outline" size={20} tone="onPrimary" />
      <Text
        bold
        tone="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={layout.shrink}>
        {t('common.checkAge')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.danger,
  },
}));
