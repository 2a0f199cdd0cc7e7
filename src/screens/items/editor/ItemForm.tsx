import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {SaveButtons} from '../../../components/forms/SaveButtons';
import {useFormExit} from '../../../components/forms/useFormExit';
import {Screen} from '../../../components/Screen';
import {HeldBanner} from '../../../components/stock/HeldBanner';
import {useBooth} from '../../../context/BoothContext';
import {useToast} from '../../../context/ToastContext';
import type {ItemDraft} from '../../../types/records';
import {shortName} from '../../../utils/names';
import {ActionsCard} from './ActionsCard';
import {DetailsCard} from './DetailsCard';
import {OptionsCard} from './OptionsCard';
import {PartsCard} from './PartsCard';
import {PhotoCard} from './PhotoCard';
import {StockCard} from './StockCard';
import {useItemForm, type FormStart} from './useItemForm';

interface Props {
  start: FormStart;
  onAddAnother(saved: ItemDraft): void;
}

export function ItemForm({start, onAddAnother}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const {id, isNew, asSet} = start;
  const item = useBooth(({catalog}) => (isNew ? undefined : catalog.get(id)));
  const {form, photos, owners, held, forgetHeld, save} = useItemForm(start);
  const {control} = form;
  const exit = useFormExit(form.formState.isDirty || photos.busy);

  const addAnother = (saved: ItemDraft): void => {
    toast.show(t('items.editor.saved', {name: shortName(saved.name)}));
    onAddAnother(saved);
  };
  const footer = (
    <>
      {held && <HeldBanner held={held} onFollow={forgetHeld} />}
      <SaveButtons
        disabled={photos.busy}
        onSave={() => save(exit)}
        onSaveAndAdd={isNew ? () => save(addAnother) : undefined}
      />
    </>
  );

  return (
    <Screen
      title={t(
        `items.editor.${isNew ? 'new' : 'edit'}${asSet ? 'Set' : 'Item'}`,
      )}
      onBack={navigation.goBack}
      footer={footer}>
      {item?.hidden && (
        <Banner icon="eye-off-outline" message={t('items.editor.isHidden')} />
      )}
      <PhotoCard control={control} photos={photos} />
      <DetailsCard form={form} hasStock={!asSet} />
      {asSet && <PartsCard control={control} setId={id} />}
      {item && <StockCard item={item} />}
      <OptionsCard form={form} owners={owners} />
      {item && <ActionsCard item={item} onDeleted={exit} />}
    </Screen>
  );
}
