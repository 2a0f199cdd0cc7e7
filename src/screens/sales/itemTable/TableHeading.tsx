import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {GUTTER} from '../../../theme/metrics';
import {mapValues} from '../../../utils/collections';
import {useListCard} from '../../../components/listCard';
import type {ItemColumns} from './itemColumns';
import {TableLine} from './TableLine';

export function TableHeading(columns: ItemColumns): ReactElement {
  const {t} = useTranslation();
  const card = useListCard();
  const headings = mapValues(
    t('sales.columns', {returnObjects: true}),
    text => (
      <Text size="small" tone="secondary">
        {text}
      </Text>
    ),
  );
  // Each row names its own figures to a screen reader.
  return (
    <View aria-hidden style={[card.slice, card.top, styles.heading]}>
      <TableLine {...columns} {...headings} stacked={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: GUTTER, paddingBottom: 6},
});
