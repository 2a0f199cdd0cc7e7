import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {CameraScreen} from '../../../components/photos/CameraScreen';
import {PhotoBanner} from '../../../components/photos/PhotoBanner';
import type {DraftPhotos} from '../../../components/photos/useDraftPhotos';
import {Touchable} from '../../../components/Touchable';
import {useServices} from '../../../context/ServicesContext';
import {refuse} from '../../../domain/errors';
import type {TypedItem} from '../../../domain/itemForm';
import {layout} from '../../../theme/layout';
import {GAP, TOUCH} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/themedStyles';
import type {StoredImage} from '../../../types/records';
import {PhotoFrame} from '../PhotoFrame';

const FRAME = 2 * TOUCH + GAP;

interface Props {
  control: Control<TypedItem>;
  photos: DraftPhotos;
}

export function PhotoCard({control, photos}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {camera} = useServices();
  const {field} = useController({control, name: 'image'});
  const [cameraOpen, setCameraOpen] = useState(false);
  const {busy} = photos;

  async function replaceWith(
    photo: Promise<StoredImage | null>,
  ): Promise<void> {
    setCameraOpen(false);
    const image = await photo;
    if (image) {
      field.onChange(image.name);
    }
  }

  async function openCamera(): Promise<void> {
    if (!(await camera.requestAccess())) {
      refuse({code: 'cameraDenied'});
    }
    setCameraOpen(true);
  }

  return (
    <Card>
      <View style={styles.row}>
        <View>
          <PhotoFrame
            image={field.value}
            busy={busy}
            width={FRAME}
            height={FRAME}
          />
          {field.value !== null && !busy && (
            <Touchable
              aria-label={t('items.photo.remove')}
              onPress={() => field.onChange(null)}
              style={styles.remove}>
              <View style={[layout.center, styles.cross]}>
                <Icon name="close" size={18} tone="onToast" />
              </View>
            </Touchable>
          )}
        </View>
        <View style={[layout.fill, layout.stack]}>
          <Button
            once
            kind="soft"
            icon="camera-outline"
            title={t('items.photo.take')}
            disabled={busy}
            onPress={() => photos.attempt(openCamera)}
          />
          <Button
            once
            kind="soft"
            icon="image-outline"
            title={t('items.photo.choose')}
            disabled={busy}
            onPress={() => replaceWith(photos.pick())}
          />
        </View>
      </View>
      <PhotoBanner error={photos.error} />
      {cameraOpen && (
        <CameraScreen
          onUse={uri => replaceWith(photos.keep(uri))}
          onChooseInstead={() => replaceWith(photos.pick())}
          onClose={() => setCameraOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH,
    height: TOUCH,
    alignItems: 'flex-end',
    padding: 3,
  },
  cross: {
    width: 26,
    height: 26,
    borderWidth: 1,
    borderRadius: 13,
    borderColor: colors.onToast,
    backgroundColor: colors.toast,
  },
}));
