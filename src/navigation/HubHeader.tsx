import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Header} from '../components/Header';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useBooth} from '../context/BoothContext';
import {useChangeSettings, useSetting} from '../context/SettingsContext';
import {useToday} from '../context/useToday';
import {totalsOn} from '../domain/totals';
import {layout} from '../theme/layout';
import {GUTTER, TOUCH} from '../theme/metrics';
import {formatYen} from '../utils/numbers';

function TodayTotal(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const hours = useBooth(booth => booth.hours);
  const hidden = useSetting('hideTotal');
  const changeSettings = useChangeSettings();
  const total = formatYen(totalsOn(today, hours).revenue);
  return (
    <Touchable
      aria-label={
        hidden ? t('register.showToday') : t('register.hideToday', {total})
      }
      onPress={() => changeSettings({hideTotal: !hidden})}
      style={[layout.row, styles.button]}>
      <View style={styles.figures}>
        <Text size="tiny" tone="secondary">
          {t('register.today')}
        </Text>
        <Text bold size="large" testID="today-total">
          {hidden ? '¥ – – –' : total}
        </Text>
      </View>
      <Icon name={hidden ? 'eye-off-outline' : 'eye-outline'} />
    </Touchable>
  );
}

export function HubHeader(): ReactElement {
  const navigation = useNavigation();
  const name = useBooth(booth => booth.event.name);
  return (
    <Header
      title={name}
      titleTone="primary"
      onBack={() => navigation.navigate('EventList', undefined, {pop: true})}>
      <TodayTotal />
    </Header>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: TOUCH, paddingRight: GUTTER},
  figures: {alignItems: 'flex-end'},
});
