import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useFormExit} from '../../components/forms/useFormExit';
import {PhotoBanner} from '../../components/photos/PhotoBanner';
import {Screen} from '../../components/Screen';
import {useDialogs} from '../../context/DialogContext';
import {useAction} from '../../context/useAction';
import {layout} from '../../theme/layout';
import {GAP} from '../../theme/metrics';
import type {ScreenProps} from '../../types/routes';
import {MenuEditor} from './setup/MenuEditor';
import {useMenuDraft} from './setup/useMenuDraft';

export function MenuSetupScreen({
  navigation,
}: ScreenProps<'MenuSetup'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const draft = useMenuDraft();
  const exit = useFormExit(draft.changed);
  const [missingName, setMissingName] = useState<string | null>(null);
  const {image, busy, error} = draft;
  const missing = image?.name === missingName;

  const save = useAction(async () => {
    await draft.save();
    exit();
  });

  const changeImage = useAction(async () => {
    const choice = await dialogs.choose({
      title: t('menu.image'),
      choices: [
        {
          value: 'replace',
          icon: 'image-outline',
          label: t('menu.chooseAnother'),
        },
        {
          value: 'remove',
          icon: 'trash-can-outline',
          label: t('menu.remove'),
          detail: t('menu.removeDetail'),
          destructive: true,
        },
      ],
    });
    if (choice === 'replace') {
      await draft.chooseImage();
    } else if (choice === 'remove') {
      draft.removeImage();
    }
  });

  const saveButton = (
    <Button
      once
      large
      title={t('common.save')}
      disabled={busy}
      onPress={save}
    />
  );
  return (
    <Screen
      title={t('menu.title')}
      onBack={navigation.goBack}
      scroll={!image}
      actions={
        image && (
          <Button
            kind="plain"
            title={t('menu.changeImage')}
            busy={busy}
            onPress={changeImage}
          />
        )
      }
      footer={!image && draft.changed && saveButton}>
      {(error !== null || missing) && (
        <View style={image && [layout.page, styles.banners]}>
          <PhotoBanner error={error} />
          {missing && (
            <Banner
              icon="image-broken-variant"
              message={t('menu.missing.inSetup')}
            />
          )}
        </View>
      )}
      {image ? (
        <MenuEditor
          image={image}
          hotspots={draft.hotspots}
          saveButton={saveButton}
          onChange={draft.setHotspots}
          onMissing={setMissingName}
        />
      ) : (
        <EmptyState
          icon="image-plus-outline"
          title={t('menu.start.title')}
          hint={t('menu.start.hint')}>
          <Button
            large
            kind={draft.changed ? 'soft' : 'solid'}
            title={t('menu.chooseImage')}
            busy={busy}
            onPress={draft.chooseImage}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({banners: {gap: GAP, paddingBottom: 0}});
