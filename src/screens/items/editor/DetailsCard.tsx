import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TypedItem} from '../../../domain/itemForm';
import {CategoryChoice} from '../CategoryChoice';
import {ItemFields} from '../ItemFields';

interface Props {
  form: UseFormReturn<TypedItem>;
  hasStock: boolean;
}

export function DetailsCard({form, hasStock}: Props): ReactElement {
  const {t} = useTranslation();
  const {field} = useController({control: form.control, name: 'category'});
  return (
    <Card>
      <ItemFields
        form={form}
        name="name"
        price="price"
        stock={hasStock ? 'initialStock' : undefined}
      />
      <CategoryChoice
        label={t('items.editor.category')}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
