import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Segmented, type ChoiceProps} from '../../components/Segmented';
import {Text} from '../../components/Text';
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
    <View style={styles.field}>
      <Text aria-hidden size="small" tone="secondary">
        {props.label}
      </Text>
      <Segmented {...props} options={options} />
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 3}});
