import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Figure} from '../../components/Figure';
import {Text} from '../../components/Text';
import {useCardSpace} from '../../components/useCardSpace';
import {useBooth} from '../../context/BoothContext';
import {sumTotals} from '../../domain/totals';
import {layout} from '../../theme/layout';
import {GUTTER, TEXT_SIZE} from '../../theme/metrics';
import {formatYen} from '../../utils/numbers';
import {formatCounts} from './counts';
import {ExportSheet} from './ExportSheet';

export function TotalsCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, textScale} = useCardSpace();
  const totals = sumTotals(useBooth(booth => booth.hours));
  const [exporting, setExporting] = useState(false);
  return (
    <Card>
      <View style={[layout.row, styles.wrapping]}>
        <View style={styles.figures}>
          <Text size="small" tone="secondary">
            {t('sales.total')}
          </Text>
          <Figure
            testID="sales-total"
            text={formatYen(totals.revenue)}
            fontSize={TEXT_SIZE.display * textScale}
            maxWidth={width}
          />
          <Text size="small" tone="secondary">
            {formatCounts(t, totals)}
          </Text>
        </View>
        <View style={[layout.row, styles.buttons]}>
          <Button
            once
            kind="soft"
            icon="cash-multiple"
            title={t('sales.cashBox')}
            onPress={() => navigation.navigate('CashBox')}
            style={layout.fill}
          />
          <Button
            once
            icon="export-variant"
            title={t('exporting.title')}
            onPress={() => setExporting(true)}
            style={layout.fill}
          />
        </View>
      </View>
      {exporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrapping: {flexWrap: 'wrap', gap: GUTTER},
  figures: {flexGrow: 8, flexShrink: 1},
  buttons: {flexGrow: 1, flexShrink: 1, flexBasis: 290},
});
