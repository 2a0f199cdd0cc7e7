import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useController, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../../components/Chips';
import {FormField} from '../../../components/forms/FormField';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {optionalText} from '../../../domain/input';
import {knownOwner, type TypedItem} from '../../../domain/itemForm';
import {layout} from '../../../theme/layout';
import {shortName} from '../../../utils/names';

interface Props {
  form: UseFormReturn<TypedItem>;
  owners: readonly string[];
}

function OwnerField({form, owners}: Props): ReactElement {
  const {t} = useTranslation();
  const {control, setValue} = form;
  const typed = useWatch({control, name: 'owner'});
  const [revision, setRevision] = useState(0);
  const choose = (owner: string): void => {
    setValue('owner', owner, {shouldDirty: true, shouldValidate: true});
    setRevision(revision + 1);
  };
  return (
    <>
      <FormField
        key={revision}
        control={control}
        name="owner"
        label={t('items.editor.owner')}
        placeholder={t('items.editor.ownerHint')}
        parse={optionalText}
      />
      {owners.length > 0 && (
        <Chips
          label={t('items.editor.owners')}
          options={[
            {value: '', label: t('items.editor.ownBooth')},
            ...owners.map(value => ({value, label: shortName(value)})),
          ]}
          value={knownOwner(typed, owners) ?? typed.trim()}
          onChange={choose}
        />
      )}
    </>
  );
}

/** The 18+ mark and the consignment owner, folded away until the item uses one. */
export function OptionsCard({form, owners}: Props): ReactElement {
  const {t} = useTranslation();
  const {field} = useController({control: form.control, name: 'adultOnly'});
  const [open, setOpen] = useState(
    field.value || form.getValues('owner') !== '',
  );
  return open ? (
    <Card>
      <SwitchRow
        label={t('items.editor.adultOnly')}
        detail={t('items.editor.adultOnlyHint')}
        value={field.value}
        onChange={field.onChange}
      />
      <OwnerField form={form} owners={owners} />
    </Card>
  ) : (
    <Card containerStyle={layout.rowCard}>
      <ListRow
        once
        label={t('items.editor.moreOptions')}
        detail={t('items.editor.moreOptionsHint')}
        onPress={() => setOpen(true)}>
        <Icon name="chevron-down" tone="secondary" />
      </ListRow>
    </Card>
  );
}
