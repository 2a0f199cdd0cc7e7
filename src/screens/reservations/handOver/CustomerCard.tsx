import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import type {TextSize} from '../../../theme/metrics';
import type {Reservation} from '../../../types/records';
import {widthInEms} from '../../../utils/textWidth';
import {LabelAndStatus} from '../LabelAndStatus';

// Beyond these, a label or a note would push the goods off the screen.
const LABEL_EMS = {display: 16, title: 40};
const SHORT_NOTE = {ems: 120, lines: 3};

function labelSize(label: string): TextSize {
  const ems = widthInEms(label);
  if (ems <= LABEL_EMS.display) {
    return 'display';
  }
  return ems <= LABEL_EMS.title ? 'title' : 'body';
}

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
  return (
    <Card>
      <View>
        <LabelAndStatus
          role="heading"
          size={labelSize(customerLabel)}
          label={customerLabel}
          status={status}
        />
        {note !== null && <Note text={note} />}
      </View>
    </Card>
  );
}
