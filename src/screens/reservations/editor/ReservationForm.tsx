import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormField} from '../../../components/forms/FormField';
import {SaveButtons} from '../../../components/forms/SaveButtons';
import {useFormExit} from '../../../components/forms/useFormExit';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useBooth} from '../../../context/BoothContext';
import {requiredText} from '../../../domain/input';
import {parseNote, type Standing} from '../../../domain/reservations';
import {OrderLines} from '../OrderLines';
import {PickItemsButton} from '../PickItemsButton';
import {useCancelReservation} from '../useCancelReservation';
import {PaymentCard} from './PaymentCard';
import {useReservationForm} from './useReservationForm';
import {useSaveReservation} from './useSaveReservation';

interface Props extends Standing {
  id: string;
  /** Given for a new reservation only. */
  onAddAnother?(): void;
}

export function ReservationForm({
  id,
  reservation,
  payment,
  onAddAnother,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const eventId = useBooth(booth => booth.event.id);
  const {form, stock, quote, linesError, step, prepaid, setPrepaid} =
    useReservationForm({reservation, payment});
  const leave = useFormExit(form.formState.isDirty);
  const cancel = useCancelReservation(leave);
  const save = useSaveReservation(quote, payment);
  const saveThen = (next: () => void): (() => void) =>
    form.handleSubmit(values => save({...values, id, eventId}, next));
  const order = {lines: quote.lines, stock, onStep: step};

  return (
    <Screen
      title={t(`reservations.editor.${reservation ? 'editTitle' : 'newTitle'}`)}
      onBack={navigation.goBack}
      footer={
        <SaveButtons
          onSave={saveThen(leave)}
          onSaveAndAdd={onAddAnother && saveThen(onAddAnother)}
        />
      }>
      <Card>
        <FormField
          control={form.control}
          name="customerLabel"
          label={t('reservations.editor.label')}
          placeholder={t('reservations.editor.labelHint')}
          parse={requiredText}
          autoFocus={!reservation}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card>
        {quote.lines.length > 0 && <OrderLines {...order} />}
        <PickItemsButton title={t('reservations.editor.choose')} {...order} />
        {linesError !== undefined && (
          <Text role="alert" size="small" tone="danger">
            {linesError}
          </Text>
        )}
      </Card>
      <PaymentCard
        quote={quote}
        payment={payment}
        prepaid={prepaid}
        onPrepaid={setPrepaid}
      />
      <Card>
        <FormField
          multiline
          control={form.control}
          name="note"
          label={t('reservations.editor.note')}
          placeholder={t('reservations.editor.noteHint')}
          parse={parseNote}
        />
      </Card>
      {reservation && (
        <Button
          kind="danger"
          icon="bookmark-remove-outline"
          title={t('reservations.cancel.action')}
          onPress={() => cancel(reservation)}
        />
      )}
    </Screen>
  );
}
