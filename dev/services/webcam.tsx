import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import type {Camera, ViewfinderProps} from '../../src/services/photos';
import {encode} from './scaleImage';

function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: {ideal: 1280}},
  });
}

function close(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

async function captureFrame(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')!.drawImage(video, 0, 0);
  return URL.createObjectURL(await encode(canvas, 'jpg'));
}

function Viewfinder({shutterRef, onStatus}: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const reportFailure = useEffectEvent((error: Error) =>
    onStatus(error.name === 'NotFoundError' ? 'absent' : 'failed'),
  );

  useImperativeHandle(
    shutterRef,
    () => ({capture: () => captureFrame(video.current!)}),
    [],
  );

  useEffect(() => {
    const element = video.current!;
    const opening = openWebcam();
    opening.then(
      stream => {
        element.srcObject = stream;
      },
      error => reportFailure(error),
    );
    return () => {
      opening.then(close, () => {});
    };
  }, []);

  return (
    <video
      ref={video}
      className="viewfinder"
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatus('ready')}
    />
  );
}

export const camera: Camera = {
  async requestAccess() {
    try {
      close(await openWebcam());
      return true;
    } catch (error) {
      // A missing or busy webcam is no denial: the viewfinder reports those.
      return (error as Error).name !== 'NotAllowedError';
    }
  },
  Viewfinder,
};
