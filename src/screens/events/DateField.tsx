import {lazy, Suspense, useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Labelled} from '../../components/forms/Labelled';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatDay} from '../../i18n/format';
import {layout} from '../../theme/layout';
import {GUTTER, TOUCH} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import type {EventValues} from './eventValues';

// The calendar library is large, and the app's start has no use for it.
const CalendarSheet = lazy(() => import('./CalendarSheet'));

export function DateField({
  control,
}: {
  control: Control<EventValues>;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {field} = useController({control, name: 'date'});
  const [choosing, setChoosing] = useState(false);
  const date = formatDay(t, field.value, 'full');
  return (
    <Labelled label={t('events.date')}>
      <Touchable
        once
        aria-label={t('events.date') + t('common.listSeparator') + date}
        onPress={() => setChoosing(true)}
        style={[layout.row, styles.box]}>
        <Text size="large" style={layout.fill}>
          {date}
        </Text>
        <Icon name="calendar-month-outline" />
      </Touchable>
      {choosing && (
        <Suspense>
          <CalendarSheet
            day={field.value}
            onChoose={day => {
              field.onChange(day);
              setChoosing(false);
            }}
            onClose={() => setChoosing(false)}
          />
        </Suspense>
      )}
    </Labelled>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    minHeight: TOUCH + 2,
    paddingHorizontal: GUTTER,
    borderWidth: 1,
    borderRadius: 10,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
