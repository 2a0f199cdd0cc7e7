import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useFormExit} from '../../components/forms/useFormExit';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {useBooth} from '../../context/BoothContext';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAction} from '../../context/useAction';
import {BLANK_ITEM, readItem} from '../../domain/itemForm';
import type {Category} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {newId} from '../../utils/newId';
import {BatchEntry, type Batch} from './batch/BatchEntry';
import {useBatchPhotos} from './batch/useBatchPhotos';
import {CategoryChoice} from './CategoryChoice';

export function AddFromPhotosScreen({
  navigation,
  route,
}: ScreenProps<'AddFromPhotos'>): ReactElement {
  const {uris} = route.params;
  const {t} = useTranslation();
  const {store} = useServices();
  const toast = useToast();
  const eventId = useBooth(booth => booth.event.id);
  const photos = useBatchPhotos(uris);
  const [rows, setRows] = useState(() =>
    uris.map((_, place) => ({id: newId(), place})),
  );
  const [category, setCategory] = useState<Category | null>(null);
  const {control, setFocus, handleSubmit} = useForm<Batch>({
    defaultValues: {
      entries: uris.map(() => ({name: '', price: '', initialStock: ''})),
    },
  });
  const count = rows.length;
  const done = rows.filter(({place}) => photos.copied[place]).length;
  const exit = useFormExit(count > 0);

  const leaveOut = useCallback(
    (place: number) => setRows(all => all.filter(row => row.place !== place)),
    [],
  );
  useEffect(() => {
    if (count === 0) {
      navigation.goBack();
    }
  }, [count, navigation]);

  async function write({entries}: Batch): Promise<void> {
    const drafts = rows.map(({id, place}) => {
      const image = photos.copied[place]?.image ?? null;
      return readItem(id, {...BLANK_ITEM, ...entries[place], category, image});
    });
    await photos.save(() => store.saveItems(eventId, drafts));
    toast.show(t('items.batch.added', {count}));
    exit();
  }
  const save = useAction(() => handleSubmit(write)());

  const footer = (
    <>
      {done < count && (
        <ProgressBar
          label={t('items.batch.copying', {done, count})}
          fraction={done / count}
        />
      )}
      <Button
        once
        large
        title={t('common.save')}
        disabled={done < count}
        onPress={save}
      />
    </>
  );
  return (
    <Screen
      title={t('items.batch.title')}
      onBack={navigation.goBack}
      footer={footer}>
      <CategoryChoice
        label={t('items.batch.category')}
        value={category}
        onChange={setCategory}
      />
      {rows.map(({id, place}, index) => (
        <BatchEntry
          key={id}
          control={control}
          setFocus={setFocus}
          place={place}
          nextPlace={rows[index + 1]?.place}
          photo={photos.copied[place]}
          onRetry={photos.retry}
          onLeaveOut={leaveOut}
        />
      ))}
    </Screen>
  );
}
