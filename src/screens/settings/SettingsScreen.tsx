import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chevron} from '../../components/Chevron';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {ListRow} from '../../components/ListRow';
import {ModeSwitch} from '../../components/ModeSwitch';
import {Screen} from '../../components/Screen';
import {Segmented, type Option} from '../../components/Segmented';
import {Text} from '../../components/Text';
import {useChangeSettings, useSetting} from '../../context/SettingsContext';
import {useAnimationOn} from '../../context/useAnimationOn';
import {layout} from '../../theme/layout';
import type {ScreenProps} from '../../types/routes';
import type {Locale} from '../../types/settings';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGES: readonly Option<Locale>[] = [
  {value: 'ja', label: '日本語'},
  {value: 'en', label: 'English'},
];

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const change = useChangeSettings();
  const defaultMode = useSetting('defaultMode');
  const animation = useSetting('animation');
  const locale = useSetting('locale');
  const animationOn = useAnimationOn();
  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <Card>
        <Text bold>{t('settings.defaultMode')}</Text>
        <ModeSwitch
          value={defaultMode}
          onChange={value => change({defaultMode: value})}
        />
      </Card>
      <Card containerStyle={layout.rowCard}>
        <SwitchRow
          label={t('settings.animation')}
          detail={t(
            animation && !animationOn
              ? 'settings.animationReduced'
              : 'settings.animationHint',
          )}
          value={animation}
          onChange={value => change({animation: value})}
        />
      </Card>
      <Card>
        <Text bold>{t('settings.language')}</Text>
        <Segmented
          label={t('settings.language')}
          options={LANGUAGES}
          value={locale}
          onChange={value => change({locale: value})}
        />
      </Card>
      <Card containerStyle={layout.rowCard}>
        <ListRow
          icon="archive-outline"
          label={t('backup.title')}
          detail={t('backup.hint')}
          onPress={() => navigation.navigate('Backup')}>
          <Chevron />
        </ListRow>
        <ListRow
          icon="information-outline"
          label={t('settings.about')}
          detail={t('settings.aboutHint')}
          onPress={() => navigation.navigate('About')}>
          <Chevron />
        </ListRow>
      </Card>
    </Screen>
  );
}
