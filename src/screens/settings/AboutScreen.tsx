import {lazy, Suspense, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {version} from '../../../package.json';
import icon from '../../assets/icon.png';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {TopicCard} from '../../components/TopicCard';
import {layout} from '../../theme/layout';
import {GAP, GUTTER} from '../../theme/metrics';
import type {ScreenProps} from '../../types/routes';

// The licence texts are long, and the app's start has no use for them.
const Licences = lazy(() => import('./Licences'));

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.about')} onBack={navigation.goBack}>
      <View style={[layout.center, styles.identity]}>
        <Image aria-hidden source={icon} style={styles.icon} />
        <Text bold size="figure" tone="primary">
          {t('common.appName')}
        </Text>
        <Text tone="secondary">{t('settings.version', {version})}</Text>
      </View>
      <TopicCard
        icon="shield-check-outline"
        title={t('settings.noData')}
        text={t('settings.noDataDetail')}
      />
      <TopicCard
        icon="heart-outline"
        title={t('settings.free')}
        text={t('settings.freeDetail')}
      />
      <Suspense>
        <Licences />
      </Suspense>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {paddingVertical: GUTTER},
  icon: {width: 72, height: 72, marginBottom: GAP},
});
