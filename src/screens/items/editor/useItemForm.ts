import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useShallow} from 'zustand/react/shallow';
import {
  useDraftPhotos,
  type DraftPhotos,
} from '../../../components/photos/useDraftPhotos';
import {heldBack, type Held} from '../../../components/stock/heldBack';
import {useBooth} from '../../../context/BoothContext';
import {useServices} from '../../../context/ServicesContext';
import {useAction} from '../../../context/useAction';
import {ownersOf, readItem, type TypedItem} from '../../../domain/itemForm';
import {checkLines} from '../../../domain/lines';
import type {ItemDraft} from '../../../types/records';

export interface FormStart {
  /** Fixed before the first save, so that saving twice never adds two items. */
  id: string;
  isNew: boolean;
  asSet: boolean;
  values: TypedItem;
}

type AfterSave = (saved: ItemDraft) => void;

interface ItemFormState {
  form: UseFormReturn<TypedItem>;
  photos: DraftPhotos;
  /** Those of the other items. */
  owners: readonly string[];
  /** Set when reservations stood in the way of a lower starting stock. */
  held: Held | null;
  forgetHeld(): void;
  save(afterSave: AfterSave): void;
}

export function useItemForm({
  id,
  isNew,
  asSet,
  values,
}: FormStart): ItemFormState {
  const {store} = useServices();
  const eventId = useBooth(booth => booth.event.id);
  const owners = useBooth(
    useShallow(({items}) => ownersOf(items.filter(item => item.id !== id))),
  );
  const form = useForm<TypedItem>({defaultValues: values});
  const photos = useDraftPhotos('item', values.image);
  const [held, setHeld] = useState<Held | null>(null);

  async function write(typed: TypedItem, afterSave: AfterSave): Promise<void> {
    const draft = readItem(id, typed, owners);
    if (asSet) {
      checkLines(draft.parts);
    }
    // A duplicate shows its original's photo until it is saved with a copy of its own.
    const borrowed = isNew && draft.image === values.image && draft.image;
    await photos.save(async copy => {
      const image = borrowed ? await copy(borrowed) : draft.image;
      await store.saveItems(eventId, [{...draft, image}]);
    });
    afterSave(draft);
  }

  const save = useAction((afterSave: AfterSave) =>
    form.handleSubmit(async typed =>
      setHeld(await heldBack(write(typed, afterSave))),
    )(),
  );
  return {form, photos, owners, held, forgetHeld: () => setHeld(null), save};
}
