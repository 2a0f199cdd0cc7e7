import {useMemo} from 'react';
import {useController, useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useBooth} from '../../../context/BoothContext';
import {useTapFeedback} from '../../../context/useTapFeedback';
import {stepLines, type Step} from '../../../domain/orderSteps';
import {catalogWithout} from '../../../domain/posting';
import {
  quoteReservation,
  type Quote,
  type Standing,
} from '../../../domain/reservations';
import type {Catalog, Line} from '../../../types/records';

export interface ReservationValues {
  customerLabel: string;
  note: string;
  prepaid: boolean;
  lines: Line[];
}

interface Editing {
  form: UseFormReturn<ReservationValues>;
  /** What the lines may draw on: the available stock, and this reservation's own copies. */
  stock: Catalog;
  quote: Quote;
  linesError: string | undefined;
  step(step: Step): void;
  prepaid: boolean;
  setPrepaid(prepaid: boolean): void;
}

export function useReservationForm({reservation, payment}: Standing): Editing {
  const {t} = useTranslation();
  const catalog = useBooth(booth => booth.catalog);
  const withFeedback = useTapFeedback();
  const stock = useMemo(
    () => catalogWithout(catalog, reservation, payment),
    [catalog, payment, reservation],
  );
  const form = useForm<ReservationValues>({
    defaultValues: {
      customerLabel: reservation?.customerLabel ?? '',
      note: reservation?.note ?? '',
      prepaid: reservation?.prepaid ?? false,
      lines: [...(reservation?.lines ?? [])],
    },
  });
  const {control, getValues} = form;
  const {field: prepaid} = useController({control, name: 'prepaid'});
  const {field: lines, fieldState} = useController({
    control,
    name: 'lines',
    rules: {required: t('problems.noLines')},
  });
  return {
    form,
    stock,
    quote: quoteReservation(
      {lines: lines.value, prepaid: prepaid.value},
      payment,
      catalog,
    ),
    linesError: fieldState.error?.message,
    step: step =>
      withFeedback(() =>
        lines.onChange(stepLines(getValues('lines'), step, stock)),
      ),
    prepaid: prepaid.value,
    setPrepaid: prepaid.onChange,
  };
}
