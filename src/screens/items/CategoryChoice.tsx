import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Labelled} from '../../components/forms/Labelled';
import {Segmented, type ChoiceProps} from '../../components/Segmented';
import {CATEGORIES, type Category} from '../../types/records';

export function CategoryChoice(
  props: Omit<ChoiceProps<Category | null>, 'options'>,
): ReactElement {
  const {t} = useTranslation();
  const options = [
    {value: null, label: t('items.editor.noCategory')},
    ...CATEGORIES.map(value => ({value, label: t(`common.category.${value}`)})),
  ];
  return (
    <Labelled label={props.label}>
      <Segmented {...props} options={options} />
    </Labelled>
  );
}
