import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import type {Reservation} from '../../../types/records';
import {widthInEms} from '../../../utils/textWidth';
import {LabelAndStatus} from '../LabelAndStatus';

// Beyond these, a label or a note would push the goods off the screen.
const SHORT_LABEL_EMS = 16;
const SHORT_NOTE = {ems: 120, lines: 3};

function Note({text}: {text: string}): ReactElement {
  const {t} = useTranslation();
  const [opened, setOpened] = useState(false);
  const folded =
    !opened &&
    (widthInEms(text) > SHORT_NOTE.ems ||
      text.split('\n').length > SHORT_NOTE.lines);
  return (
    <>
      <Text
        tone="secondary"
        numberOfLines={folded ? SHORT_NOTE.lines : undefined}>
        {text}
      </Text>
      {folded && (
        <Button
          kind="plain"
          title={t('reservations.counter.wholeNote')}
          onPress={() => setOpened(true)}
        />
      )}
    </>
  );
}

export function CustomerCard({
  reservation: {customerLabel, note, status},
}: {
  reservation: Reservation;
}): ReactElement {
  const short = widthInEms(customerLabel) <= SHORT_LABEL_EMS;
  return (
    <Card>
      <View>
        <LabelAndStatus
          role="heading"
          size={short ? 'display' : 'title'}
          label={customerLabel}
          status={status}
        />
        {note !== null && <Note text={note} />}
      </View>
    </Card>
  );
}
