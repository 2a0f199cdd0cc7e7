import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_HEIGHT, type TextSize} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {themedStyles} from '../theme/themedStyles';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface HeaderProps {
  title: string;
  titleTone?: Tone;
  titleSize?: TextSize;
  onBack?(): void;
}

/** Its children stand at the right. */
export function Header({
  title,
  titleTone,
  titleSize = 'large',
  onBack,
  children,
}: PropsWithChildren<HeaderProps>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <Text
          bold
          role="heading"
          size={titleSize}
          tone={titleTone}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={[styles.title, !onBack && styles.first]}>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  bar: {
    minHeight: HEADER_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
  },
  title: {flex: 1, marginRight: 8},
  first: {marginLeft: 14},
}));
