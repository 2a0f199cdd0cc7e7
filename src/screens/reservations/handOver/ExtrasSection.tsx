import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Text} from '../../../components/Text';
import {useBooth} from '../../../context/BoothContext';
import {shortName} from '../../../utils/names';
import {OrderLines} from '../OrderLines';
import {PickItemsButton} from '../PickItemsButton';
import type {Extras} from './useExtras';

export function ExtrasSection({lines, reduced, step}: Extras): ReactElement {
  const {t} = useTranslation();
  const stock = useBooth(booth => booth.catalog);
  const order = {lines, stock, onStep: step};
  return (
    <>
      {reduced.length > 0 && (
        <Banner
          message={t('reservations.counter.extrasReduced', {
            names: reduced
              .map(name => shortName(name))
              .join(t('common.listSeparator')),
          })}
        />
      )}
      {lines.length > 0 && (
        <Card>
          <Text bold role="heading">
            {t('reservations.counter.extras')}
          </Text>
          <OrderLines {...order} />
        </Card>
      )}
      <PickItemsButton title={t('reservations.counter.addExtras')} {...order} />
    </>
  );
}
