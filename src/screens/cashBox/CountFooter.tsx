import type {ReactElement} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {Button} from '../../components/Button';
import {useCardSpace} from '../../components/useCardSpace';
import {useBooth} from '../../context/BoothContext';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAction} from '../../context/useAction';
import {isUncounted, parsePiles, readPiles} from '../../domain/closing';
import {layout} from '../../theme/layout';
import {CARD_PADDING, RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import type {CashCount} from '../../types/cashBox';
import {CountFigures} from './CountFigures';
import type {CashForm} from './useCashForm';

/** From this width the button stands beside the figures, which leaves a phone on its side room for the fields. */
const ONE_ROW = {from: 500, figuresShare: 0.64};

interface Props {
  form: CashForm;
  expected: number;
  lastCount: CashCount | undefined;
}

export function CountFooter({form, expected, lastCount}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {store} = useServices();
  const toast = useToast();
  const {width} = useCardSpace();
  const eventId = useBooth(({event}) => event.id);
  const counts = useWatch({control: form.control, name: 'counts'});
  const {isDirty} = useFormState({control: form.control});
  const alreadySaved = !isDirty && lastCount?.expected === expected;
  const oneRow = width >= ONE_ROW.from;

  const save = useAction(
    form.handleSubmit(async typed => {
      await store.saveCashCount(eventId, parsePiles(typed.counts));
      // The figures stay on screen, for a second look at one pile.
      form.reset(typed);
      Keyboard.dismiss();
      toast.show(t('cashBox.countSaved'));
    }),
  );

  return (
    <View style={oneRow ? layout.row : layout.stack}>
      <View style={styles.figures}>
        <CountFigures
          expected={expected}
          piles={readPiles(counts)}
          width={oneRow ? width * ONE_ROW.figuresShare : width}
        />
      </View>
      <Button
        once
        large
        title={t('cashBox.saveCount')}
        disabled={isUncounted(counts) || alreadySaved}
        onPress={save}
        style={oneRow && layout.fill}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  figures: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 5,
    borderRadius: RADIUS,
    backgroundColor: colors.primarySoft,
  },
}));
