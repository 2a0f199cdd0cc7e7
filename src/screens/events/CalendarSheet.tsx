import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Calendar, LocaleConfig, type DateData} from 'react-native-calendars';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/overlays/Sheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatDay, monthsOf, weekdaysOf} from '../../i18n/format';
import {layout} from '../../theme/layout';
import {GUTTER, RADIUS, TOUCH} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import type {Day} from '../../types/records';

const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

interface MonthProps {
  month: Pick<Date, 'getMonth' | 'getFullYear'>;
  addMonth(count: number): void;
}

function MonthHeader({month, addMonth}: MonthProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          label={t('events.calendar.previous')}
          onPress={() => addMonth(-1)}
        />
        <Text bold size="large" style={[layout.fill, layout.centerText]}>
          {t('events.calendar.month', {
            year: month.getFullYear(),
            monthName: monthsOf(t)[month.getMonth()],
          })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('events.calendar.next')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {weekdaysOf(t).map(weekday => (
          <Text
            key={weekday}
            size="small"
            tone="secondary"
            style={[layout.fill, layout.centerText]}>
            {weekday}
          </Text>
        ))}
      </View>
    </>
  );
}

interface DayProps {
  date?: DateData;
  /** `disabled` is a day of the month before or after. */
  state?: string;
  marking?: {selected?: boolean};
  onPress?(date?: DateData): void;
}

function DayButton({date, state, marking, onPress}: DayProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const chosen = marking?.selected === true;
  const inMonth = state !== 'disabled';
  return (
    <Touchable
      once
      role="radio"
      aria-checked={chosen}
      aria-label={date && formatDay(t, date.dateString, 'full')}
      onPress={() => onPress?.(date)}
      style={[
        layout.center,
        styles.day,
        state === 'today' && styles.today,
        chosen && styles.chosen,
      ]}>
      <Text
        bold={inMonth}
        tone={chosen ? 'onPrimary' : inMonth ? 'text' : 'secondary'}>
        {date?.day}
      </Text>
    </Touchable>
  );
}

interface Props {
  day: Day;
  onChoose(day: Day): void;
  onClose(): void;
}

export default function CalendarSheet({
  day,
  onChoose,
  onClose,
}: Props): ReactElement {
  const {t, i18n} = useTranslation();
  const styles = useStyles();

  // The calendar announces each new month to screen readers by itself.
  useEffect(() => {
    const monthNames = monthsOf(t);
    const dayNames = weekdaysOf(t);
    LocaleConfig.locales[i18n.language] = {
      monthNames,
      monthNamesShort: monthNames,
      dayNames,
      dayNamesShort: dayNames,
    };
    LocaleConfig.defaultLocale = i18n.language;
  }, [i18n, t]);

  return (
    <Sheet title={t('events.date')} scroll={false} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Calendar
          showSixWeeks
          current={day}
          markedDates={{[day]: {selected: true}}}
          customHeader={MonthHeader}
          dayComponent={DayButton}
          theme={THEME}
          style={styles.calendar}
          onDayPress={({dateString}) => onChoose(dateString)}
        />
      </ScrollView>
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  content: {paddingBottom: GUTTER},
  calendar: {paddingLeft: 2, paddingRight: 2},
  weekdays: {flexDirection: 'row', paddingVertical: 4},
  day: {alignSelf: 'stretch', height: TOUCH, borderRadius: RADIUS},
  today: {borderWidth: 1, borderColor: colors.primary},
  chosen: {backgroundColor: colors.primary},
}));
