import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Figure} from '../../components/Figure';
import {FormField} from '../../components/forms/FormField';
import {DENOMINATIONS} from '../../domain/cashBox';
import {parsePileCount, subtotalOf} from '../../domain/closing';
import {GAP, TEXT_SIZE} from '../../theme/metrics';
import {formatCount, formatYen} from '../../utils/numbers';
import type {CashForm} from './useCashForm';

const SMALLEST_NOTE = 1_000;
const SUBTOTAL_WIDTH = 60;

function PileField({
  form: {control, setFocus},
  value,
  index,
}: {
  form: CashForm;
  value: number;
  index: number;
}): ReactElement {
  const {t} = useTranslation();
  const name = `counts.${index}` as const;
  const subtotal = subtotalOf(value, useWatch({control, name}));
  const isLast = index === DENOMINATIONS.length - 1;
  return (
    <View style={styles.cell}>
      <FormField
        control={control}
        name={name}
        parse={parsePileCount}
        label={t(value < SMALLEST_NOTE ? 'cashBox.coins' : 'cashBox.notes', {
          value: formatCount(value),
        })}
        keyboardType="number-pad"
        returnKeyType={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={
          isLast ? undefined : () => setFocus(`counts.${index + 1}`)
        }
        selectTextOnFocus
        accessory={
          <View style={styles.subtotal}>
            {subtotal > 0 && (
              <Figure
                text={formatYen(subtotal)}
                tone="secondary"
                fontSize={TEXT_SIZE.small}
                maxWidth={SUBTOTAL_WIDTH}
              />
            )}
          </View>
        }
      />
    </View>
  );
}

export function PileFields({form}: {form: CashForm}): ReactElement {
  return (
    <View style={styles.grid}>
      {DENOMINATIONS.map((value, index) => (
        <PileField key={value} form={form} value={value} index={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  cell: {flexGrow: 1, width: '40%'},
  subtotal: {paddingLeft: 3, paddingRight: 6},
});
