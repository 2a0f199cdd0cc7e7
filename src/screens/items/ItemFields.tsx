import type {ReactElement} from 'react';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import {FormField} from '../../components/forms/FormField';
import {requiredText} from '../../domain/input';
import {parsePrice, parseStartingStock} from '../../domain/itemForm';
import {layout} from '../../theme/layout';
import {GAP} from '../../theme/metrics';

/** Each of these says where in the form that value lives. */
interface Props<Values extends FieldValues> {
  form: Pick<UseFormReturn<Values>, 'control' | 'setFocus'>;
  name: FieldPath<Values>;
  price: FieldPath<Values>;
  /** Left out for a set. */
  stock?: FieldPath<Values>;
  /** Where the return key leads from the last field. */
  next?: FieldPath<Values>;
}

/** Name, price and starting stock, with the return key leading through them. */
export function ItemFields<Values extends FieldValues>({
  form: {control, setFocus},
  name,
  price,
  stock,
  next,
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const leadsTo = (field?: FieldPath<Values>): TextInputProps =>
    field
      ? {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => setFocus(field),
        }
      : {returnKeyType: 'done'};
  return (
    <View style={layout.stack}>
      <FormField
        {...leadsTo(price)}
        control={control}
        name={name}
        label={t('items.editor.name')}
        parse={requiredText}
      />
      <View style={styles.numbers}>
        <View style={layout.fill}>
          <FormField
            {...leadsTo(stock ?? next)}
            control={control}
            name={price}
            label={t('items.editor.price')}
            placeholder="¥"
            inputMode="numeric"
            parse={parsePrice}
          />
        </View>
        {stock && (
          <View style={layout.fill}>
            <FormField
              {...leadsTo(next)}
              control={control}
              name={stock}
              label={t('items.editor.initialStock')}
              placeholder="0"
              inputMode="numeric"
              parse={parseStartingStock}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({numbers: {flexDirection: 'row', gap: GAP}});
