import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBooth} from '../../context/BoothContext';
import {found} from '../../domain/errors';
import {isSet, ledgerOf} from '../../domain/stock';
import {shortName} from '../../utils/names';
import {Chevron} from '../Chevron';
import {ItemLine} from '../items/ItemLine';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {AdjustSheet} from './AdjustSheet';
import {leftLabel} from './stockLabels';

/** Adjusts an item's stock. A set has none, so it leads to its parts. It is open while it is mounted. */
export function StockSheet({
  itemId,
  onClose,
}: {
  itemId: string;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const catalog = useBooth(booth => booth.catalog);
  const [partId, setPartId] = useState<string>();
  const item = found(catalog.get(partId ?? itemId));
  if (!isSet(item)) {
    return <AdjustSheet key={item.id} item={item} onClose={onClose} />;
  }
  return (
    <Sheet title={shortName(item.name)} onClose={onClose}>
      <Text tone="secondary">{t('items.parts.adjust')}</Text>
      {item.parts.map(line => {
        const part = found(catalog.get(line.itemId));
        const left = leftLabel(t, ledgerOf(part, catalog));
        return (
          <Touchable
            key={part.id}
            once
            aria-label={`${part.name}, ${left}`}
            onPress={() => setPartId(part.id)}>
            <ItemLine name={part.name} image={part.image} detail={left}>
              <Chevron />
            </ItemLine>
          </Touchable>
        );
      })}
    </Sheet>
  );
}
