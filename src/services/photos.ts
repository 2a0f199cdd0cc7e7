import type {ComponentType, Ref} from 'react';
import type {ImageUse} from './ImageStore';

export interface PhotoLibrary {
  /** Resolves with temporary URIs, none if cancelled. Refuses with `photosDenied`. */
  pick(use: ImageUse, limit: number): Promise<string[]>;
}

export type CameraStatus = 'starting' | 'ready' | 'absent' | 'failed';

export interface Shutter {
  /** Resolves with a temporary URI. Works once the status is `ready`. */
  capture(): Promise<string>;
}

export interface ViewfinderProps {
  shutterRef: Ref<Shutter>;
  onStatus(status: CameraStatus): void;
}

export interface Camera {
  /** Asks if it has to. False means denied. */
  requestAccess(): Promise<boolean>;
  /** Fills its parent. May be lazy, so it needs a `Suspense` above it. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
