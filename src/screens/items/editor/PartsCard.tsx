import {Card} from '@rneui/themed';
import {useCallback, useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ItemLine} from '../../../components/items/ItemLine';
import {ItemPicker} from '../../../components/items/ItemPicker';
import {Stepper} from '../../../components/items/Stepper';
import {Text} from '../../../components/Text';
import {useBooth} from '../../../context/BoothContext';
import {useToast} from '../../../context/ToastContext';
import {useStoreQuery} from '../../../context/useStoreQuery';
import {found} from '../../../domain/errors';
import {withPartStepped, type TypedItem} from '../../../domain/itemForm';
import {atCurrentPrices, totalOf} from '../../../domain/lines';
import {isSet} from '../../../domain/stock';
import {formatPrice} from '../../../i18n/format';
import type {RegisterStore} from '../../../services/RegisterStore';
import {formatYen} from '../../../utils/numbers';

interface Props {
  control: Control<TypedItem>;
  setId: string;
}

/** What a set is made of. Read-only once a sale or reservation refers to the set. */
export function PartsCard({control, setId}: Props): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const items = useBooth(booth => booth.items);
  const catalog = useBooth(booth => booth.catalog);
  const {field} = useController({control, name: 'parts'});
  const [picking, setPicking] = useState(false);
  const fixed = useStoreQuery(
    useCallback((store: RegisterStore) => store.hasHistory(setId), [setId]),
  );
  const editable = fixed === false;
  const parts = field.value;

  const step = (itemId: string, by: 1 | -1): void => {
    try {
      field.onChange(withPartStepped(parts, itemId, by));
    } catch (refusal) {
      toast.showError(refusal);
    }
  };

  return (
    <Card>
      <Text bold role="heading">
        {t('items.parts.title')}
      </Text>
      {parts.map(({itemId, qty}) => {
        const {name, image, price} = found(catalog.get(itemId));
        return (
          <ItemLine
            key={itemId}
            name={name}
            image={image}
            pictureSize={40}
            detail={formatPrice(t, price)}>
            {editable ? (
              <Stepper name={name} qty={qty} onStep={by => step(itemId, by)} />
            ) : (
              <Text bold size="large">
                ×{qty}
              </Text>
            )}
          </ItemLine>
        );
      })}
      {parts.length > 0 && (
        <Text>
          {t('items.parts.separately', {
            price: formatYen(totalOf(atCurrentPrices(parts, catalog))),
          })}
        </Text>
      )}
      <Text size="small" tone="secondary">
        {t(fixed ? 'items.parts.fixed' : 'items.parts.hint')}
      </Text>
      {editable && (
        <Button
          once
          kind="soft"
          icon="plus"
          title={t('items.parts.choose')}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <ItemPicker
          title={t('items.parts.title')}
          items={items.filter(item => !isSet(item))}
          catalog={catalog}
          lines={parts}
          onPick={item => step(item.id, 1)}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
