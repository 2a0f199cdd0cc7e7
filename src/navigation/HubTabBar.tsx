import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useSafeWindow} from '../components/useSafeWindow';
import {useBooth} from '../context/BoothContext';
import {stillWaiting} from '../domain/reservationList';
import {layout} from '../theme/layout';
import {tabBarHeight, TIGHT_FONT_SCALE} from '../theme/metrics';
import {themedStyles} from '../theme/themedStyles';
import type {IconName} from '../types/icons';
import type {HubRoutes} from '../types/routes';

const TABS: readonly {name: keyof HubRoutes; icon: IconName}[] = [
  {name: 'Register', icon: 'cash-register'},
  {name: 'Items', icon: 'book-open-variant'},
  {name: 'Reservations', icon: 'bookmark-check-outline'},
  {name: 'Sales', icon: 'chart-bar'},
];

export function HubTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const height = tabBarHeight(useSafeWindow().height) + insets.bottom;
  const reservations = useBooth(booth => booth.reservations);
  const waiting = useMemo(
    () => stillWaiting(reservations ?? []).length,
    [reservations],
  );
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          height,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {TABS.map(({name, icon}) => {
        const selected = state.routes[state.index]?.name === name;
        const tone = selected ? 'primary' : 'secondary';
        const label = t(`register.tabs.${name}`);
        const count = name === 'Reservations' ? waiting : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={
              count > 0 ? t('register.tabWithWaiting', {label, count}) : label
            }
            onPress={() => navigation.navigate(name)}
            style={[layout.center, styles.tab]}>
            <Icon name={icon} tone={tone} />
            <Text
              size="tiny"
              bold={selected}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
              {label}
            </Text>
            {count > 0 && (
              <View style={[layout.center, styles.badge]}>
                <Text
                  bold
                  size="tiny"
                  tone="onPrimary"
                  allowFontScaling={false}>
                  {count}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {flex: 1, gap: 1},
  badge: {
    position: 'absolute',
    top: 4,
    left: '50%',
    minWidth: 18,
    height: 18,
    marginLeft: 7,
    paddingHorizontal: 5,
    borderRadius: 9,
    backgroundColor: colors.warning,
  },
}));
