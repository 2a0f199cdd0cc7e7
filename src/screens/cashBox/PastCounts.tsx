import {Card, Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Pill} from '../../components/Pill';
import {Text} from '../../components/Text';
import {useCardSpace} from '../../components/useCardSpace';
import {useToday} from '../../context/useToday';
import {differenceOf} from '../../domain/closing';
import {formatMoment} from '../../i18n/format';
import {layout} from '../../theme/layout';
import type {CashCount} from '../../types/cashBox';
import {formatCount, formatYen} from '../../utils/numbers';
import {CountFigures} from './CountFigures';
import {verdictOn} from './verdict';

export function PastCounts({
  counts,
}: {
  counts: readonly CashCount[];
}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {width} = useCardSpace();
  return (
    <Card>
      <Text bold role="heading">
        {t('cashBox.pastCounts')}
      </Text>
      {[...counts].reverse().map(count => {
        const {word, accent} = verdictOn(differenceOf(count));
        return (
          <View key={count.id} testID="past-count" style={layout.stack}>
            <Divider width={1} />
            <View style={layout.row}>
              <Text bold style={layout.fill}>
                {formatMoment(t, count.at, today)}
              </Text>
              <Pill accent={accent} label={t(`cashBox.verdict.${word}`)} />
            </View>
            <CountFigures
              expected={count.expected}
              piles={count.piles}
              width={width}
            />
            <Text size="small" tone="secondary">
              {count.piles
                .map(
                  pile =>
                    `${formatYen(pile.value)}\u00a0×${formatCount(pile.count)}`,
                )
                .join(t('common.listSeparator'))}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
