import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBoothStore} from '../../context/BoothContext';
import {nameOfCopy} from '../../domain/copyName';
import {BLANK_ITEM, typedItemOf} from '../../domain/itemForm';
import {isSet} from '../../domain/stock';
import type {ScreenProps} from '../../types/routes';
import {newId} from '../../utils/newId';
import {ItemForm} from './editor/ItemForm';
import type {FormStart} from './editor/useItemForm';

export function ItemEditorScreen({
  route,
}: ScreenProps<'ItemEditor'>): ReactElement {
  const {t} = useTranslation();
  const booth = useBoothStore();
  const [start, setStart] = useState((): FormStart => {
    const {itemId, duplicateOf, asSet = false} = route.params;
    const source = booth.getState().catalog.get(itemId ?? duplicateOf ?? '');
    if (!source) {
      return {id: newId(), isNew: true, asSet, values: BLANK_ITEM};
    }
    const isNew = itemId === undefined;
    const {name} = source;
    return {
      id: itemId ?? newId(),
      isNew,
      asSet: isSet(source),
      values: {
        ...typedItemOf(source),
        name: isNew ? nameOfCopy(name, t('common.copyMark')) : name,
      },
    };
  });
  return (
    <ItemForm
      key={start.id}
      start={start}
      // Items tend to be entered a category, or a friend's box, at a time.
      onAddAnother={({category, owner}) =>
        setStart({
          ...start,
          id: newId(),
          values: {...BLANK_ITEM, category, owner: owner ?? ''},
        })
      }
    />
  );
}
