import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Chevron} from '../../components/Chevron';
import {ListRow} from '../../components/ListRow';
import {Segmented} from '../../components/Segmented';
import {Text} from '../../components/Text';
import {useDialogs} from '../../context/DialogContext';
import {STOCK_CARRIES} from '../../domain/eventCopy';
import {formatDay} from '../../i18n/format';
import type {EventSummary} from '../../types/booth';
import {shortName} from '../../utils/names';
import type {EventValues} from './eventValues';

const NO_SOURCE = '';

interface Props {
  control: Control<EventValues>;
  sources: readonly EventSummary[];
}

export function CopyItemsCard({control, sources}: Props): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const sourceId = useController({control, name: 'sourceId'}).field;
  const carry = useController({control, name: 'carry'}).field;
  const source = sources.find(({id}) => id === sourceId.value);

  async function chooseSource(): Promise<void> {
    const choices = sources.map(({id, name, date, itemCount}) => ({
      value: id,
      label: shortName(name),
      detail:
        formatDay(t, date, 'full') +
        t('common.dot') +
        t('events.kinds', {count: itemCount}),
    }));
    const nothing = {value: NO_SOURCE, label: t('events.copy.nothing')};
    const answer = await dialogs.choose({
      title: t('events.copy.source'),
      choices: source ? [nothing, ...choices] : choices,
      menu: true,
    });
    if (answer !== null) {
      sourceId.onChange(answer === NO_SOURCE ? null : answer);
    }
  }

  return (
    <Card>
      <ListRow
        icon="content-copy"
        label={
          source
            ? t('events.copy.from', {name: shortName(source.name)})
            : t('events.copy.choose')
        }
        detail={t('events.copy.hint')}
        onPress={chooseSource}>
        <Chevron />
      </ListRow>
      {source && (
        <>
          <Text size="small" tone="secondary">
            {t('events.copy.stock')}
          </Text>
          <Segmented
            label={t('events.copy.stock')}
            options={STOCK_CARRIES.map(value => ({
              value,
              label: t(`events.copy.${value}`),
            }))}
            value={carry.value}
            onChange={carry.onChange}
          />
          {source.waitingCount > 0 && (
            <Banner
              message={t('events.copy.waiting', {count: source.waitingCount})}
            />
          )}
        </>
      )}
    </Card>
  );
}
