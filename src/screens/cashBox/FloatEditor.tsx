import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountRow} from '../../components/AmountRow';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FormField} from '../../components/forms/FormField';
import {useConfirmDiscard} from '../../components/forms/useConfirmDiscard';
import {Layer} from '../../components/overlays/Layer';
import {Screen} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {Text} from '../../components/Text';
import {useBooth} from '../../context/BoothContext';
import {useServices} from '../../context/ServicesContext';
import {useAction} from '../../context/useAction';
import {useToday} from '../../context/useToday';
import {valueOfPiles} from '../../domain/cashBox';
import {
  isUncounted,
  parseAmount,
  parsePiles,
  readPiles,
} from '../../domain/closing';
import {totalsOn} from '../../domain/totals';
import {layout} from '../../theme/layout';
import {PileFields} from './PileFields';
import {useCashForm} from './useCashForm';

const WAYS = ['amount', 'piles'] as const;

interface Props {
  /** The mistyped amount, to be fixed in place. Without it, a new float starts now. */
  correcting?: number;
  onClose(): void;
}

export function FloatEditor({correcting, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {store} = useServices();
  const confirmDiscard = useConfirmDiscard();
  const today = useToday();
  const eventId = useBooth(({event}) => event.id);
  const soldToday = useBooth(({hours}) => totalsOn(today, hours).revenue > 0);
  const [way, setWay] = useState<(typeof WAYS)[number]>('amount');
  const form = useCashForm(correcting?.toString());
  const {
    control,
    formState: {isDirty},
  } = form;
  const counts = useWatch({control, name: 'counts'});
  const piles = readPiles(counts);
  const job = correcting === undefined ? 'startFloat' : 'correctFloat';

  const save = useAction(
    form.handleSubmit(async ({amount}) => {
      await store[job](
        eventId,
        way === 'amount'
          ? parseAmount(amount)
          : valueOfPiles(parsePiles(counts)),
      );
      onClose();
    }),
  );
  const close = useAction(async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  });

  const title = t(`cashBox.${job}.title`);
  return (
    <Layer aria-label={title} onRequestClose={close}>
      <Screen
        title={title}
        onBack={close}
        footer={
          <View style={layout.row}>
            {way === 'piles' && piles && (
              <View style={styles.total}>
                <AmountRow
                  label={t('common.total')}
                  amount={valueOfPiles(piles)}
                />
              </View>
            )}
            <Button
              once
              large
              title={t('common.save')}
              disabled={way === 'piles' && isUncounted(counts)}
              onPress={save}
              style={layout.fill}
            />
          </View>
        }>
        <Text tone="secondary">{t(`cashBox.${job}.hint`)}</Text>
        {job === 'startFloat' && soldToday && (
          <Banner message={t('cashBox.soldBeforeFloat')} />
        )}
        <Segmented
          label={t('cashBox.way')}
          options={WAYS.map(value => ({
            value,
            label: t(`cashBox.ways.${value}`),
          }))}
          value={way}
          onChange={setWay}
        />
        <Card>
          {way === 'amount' ? (
            <FormField
              control={control}
              name="amount"
              parse={parseAmount}
              label={t('cashBox.amount')}
              keyboardType="number-pad"
              selectTextOnFocus
              onSubmitEditing={() => save()}
            />
          ) : (
            <PileFields form={form} />
          )}
        </Card>
      </Screen>
    </Layer>
  );
}

const styles = StyleSheet.create({total: {flex: 2, paddingHorizontal: 4}});
