import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ItemPicker} from '../../components/items/ItemPicker';
import {useBooth} from '../../context/BoothContext';
import type {OrderProps} from './OrderLines';

/** Opens the item pictures, where each tap adds one to the order. */
export function PickItemsButton({
  title,
  lines,
  stock,
  onStep,
}: OrderProps & {title: string}): ReactElement {
  const items = useBooth(booth => booth.items);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Button
        once
        kind="soft"
        icon="plus"
        title={title}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <ItemPicker
          title={title}
          items={items}
          catalog={stock}
          lines={lines}
          onPick={item => onStep({itemId: item.id, delta: 1})}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
