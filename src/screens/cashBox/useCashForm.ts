import {useForm, type UseFormReturn} from 'react-hook-form';
import {DENOMINATIONS} from '../../domain/cashBox';

/** Cash as it was typed: one amount, or a count for each of `DENOMINATIONS`. */
export type CashForm = UseFormReturn<{amount: string; counts: string[]}>;

export function useCashForm(amount: string = ''): CashForm {
  return useForm({
    defaultValues: {amount, counts: DENOMINATIONS.map(() => '')},
    mode: 'onTouched',
  });
}
