import {Card} from '@rneui/themed';
import {memo, type ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {IconButton} from '../../../components/IconButton';
import {problemOf} from '../../../domain/errors';
import type {TypedItem} from '../../../domain/itemForm';
import {describeError} from '../../../i18n/describeError';
import {layout} from '../../../theme/layout';
import {ItemFields} from '../ItemFields';
import {PhotoFrame} from '../PhotoFrame';
import type {CopiedPhoto} from './useBatchPhotos';

export interface Batch {
  /** One for each photo picked, those left out included. */
  entries: Pick<TypedItem, 'name' | 'price' | 'initialStock'>[];
}

interface Props extends Pick<UseFormReturn<Batch>, 'control' | 'setFocus'> {
  place: number;
  nextPlace: number | undefined;
  photo: CopiedPhoto | undefined;
  onRetry(place: number): void;
  onLeaveOut(place: number): void;
}

export const BatchEntry = memo(function Entry({
  place,
  nextPlace,
  photo,
  onRetry,
  onLeaveOut,
  ...form
}: Props): ReactElement {
  const {t} = useTranslation();
  const number = place + 1;
  return (
    <View role="group" aria-label={t('items.batch.entry', {number})}>
      <Card>
        <View style={styles.row}>
          <View style={styles.side}>
            <PhotoFrame
              image={photo?.image ?? null}
              busy={!photo}
              width={76}
              height={100}
            />
            <IconButton
              once
              icon="trash-can-outline"
              tone="secondary"
              label={t('items.batch.remove', {number})}
              onPress={() => onLeaveOut(place)}
            />
          </View>
          <View style={layout.fill}>
            <ItemFields
              form={form}
              name={`entries.${place}.name`}
              price={`entries.${place}.price`}
              stock={`entries.${place}.initialStock`}
              next={
                nextPlace === undefined
                  ? undefined
                  : `entries.${nextPlace}.name`
              }
            />
          </View>
        </View>
        {photo?.image === null && (
          <Banner
            icon="image-off-outline"
            message={describeError(t, photo.error)}
            action={
              problemOf(photo.error)?.code === 'notAnImage'
                ? undefined
                : {title: t('common.retry'), onPress: () => onRetry(place)}
            }
          />
        )}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  side: {alignItems: 'center', gap: 2},
});
