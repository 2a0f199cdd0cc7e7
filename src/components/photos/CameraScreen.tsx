import {Suspense, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useAction} from '../../context/useAction';
import type {CameraStatus, Shutter} from '../../services/photos';
import {layout} from '../../theme/layout';
import {PALETTES} from '../../theme/palette';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {Layer} from '../overlays/Layer';
import {Screen} from '../Screen';
import {useSafeWindow} from '../useSafeWindow';
import {CameraControls} from './CameraControls';

interface Props {
  onUse(uri: string): void;
  /** The way on when there is no working camera. */
  onChooseInstead(): void;
}

function CameraView({onUse, onChooseInstead}: Props): ReactElement {
  const {t} = useTranslation();
  const {camera, haptics} = useServices();
  const {width, height} = useSafeWindow();
  const shutter = useRef<Shutter>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [shot, setShot] = useState<string>();
  const capture = useAction(async () => {
    haptics.play('tap');
    setShot(await shutter.current?.capture());
  });

  if (shot === undefined && (status === 'absent' || status === 'failed')) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t(`items.camera.${status}`)}
        hint={t(`items.camera.${status}Hint`)}>
        <Button
          once
          large
          icon="image-outline"
          title={t('items.photo.choose')}
          onPress={onChooseInstead}
        />
        <Button
          kind="plain"
          title={t('common.retry')}
          onPress={() => setStatus('starting')}
        />
      </EmptyState>
    );
  }
  const sideways = width > height;
  return (
    <View style={[layout.fill, sideways && styles.sideways]}>
      <View style={[layout.fill, styles.stage]}>
        {/* It keeps running under the shot, so that a retake starts at once. */}
        <Suspense>
          <camera.Viewfinder shutterRef={shutter} onStatus={setStatus} />
        </Suspense>
        {status === 'starting' && (
          <ActivityIndicator
            aria-label={t('items.camera.starting')}
            size="large"
            color={PALETTES.dark.text}
            style={StyleSheet.absoluteFill}
          />
        )}
        {shot !== undefined && (
          <Image
            accessible
            aria-label={t('items.camera.shot')}
            source={{uri: shot}}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.stage]}
          />
        )}
      </View>
      <CameraControls
        sideways={sideways}
        ready={status === 'ready'}
        onCapture={capture}
        onRetake={() => setShot(undefined)}
        onUse={shot === undefined ? null : () => onUse(shot)}
      />
    </View>
  );
}

/** Preview, shutter and retake, over the current screen. It is open while it is mounted. */
export function CameraScreen({
  onClose,
  ...view
}: Props & {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const title = t('items.camera.title');
  return (
    <Layer aria-label={title} onRequestClose={onClose}>
      <Screen title={title} onBack={onClose} scroll={false}>
        <CameraView {...view} />
      </Screen>
    </Layer>
  );
}

const styles = StyleSheet.create({
  sideways: {flexDirection: 'row'},
  stage: {overflow: 'hidden', backgroundColor: PALETTES.dark.background},
});
