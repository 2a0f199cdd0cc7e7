import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import type {CameraStatus, ViewfinderProps} from '../photos';
import {explainFailedWrite, uriOfPath} from './disk';
import {keepTemporaryPhotos} from './temporaryPhotos';

/** Not `useCameraDevice`, which can't tell "still looking" from "there is none". */
async function findCamera(): Promise<CameraDevice | undefined> {
  return (
    (await getDefaultCameraDevice('back')) ?? getDefaultCameraDevice('front')
  );
}

function useInForeground(): boolean {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return state !== 'background';
}

export function Viewfinder({
  shutterRef,
  onStatus,
}: ViewfinderProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const [status, setStatus] = useState<CameraStatus>('starting');
  const inForeground = useInForeground();
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useEffect(() => {
    findCamera().then(
      found => (found ? setDevice(found) : setStatus('absent')),
      () => setStatus('failed'),
    );
  }, []);

  useEffect(() => {
    onStatus(status);
  }, [onStatus, status]);

  useImperativeHandle(
    shutterRef,
    () => ({
      async capture() {
        const {filePath} = await output
          .capturePhotoToFile({}, {})
          .catch(explainFailedWrite);
        const uri = uriOfPath(filePath);
        await keepTemporaryPhotos([uri]);
        return uri;
      },
    }),
    [output],
  );

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={inForeground}
      // A phone held flat over a book can't sense which way is up. The screen knows.
      orientationSource="interface"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setStatus('ready')}
      onStopped={() => setStatus(was => (was === 'ready' ? 'starting' : was))}
      onError={() => setStatus('failed')}
    />
  );
}
