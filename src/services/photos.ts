import type {ComponentType, Ref} from 'react';
import {refuse} from '../domain/errors';
import type {ImageUse} from './ImageStore';

export interface PhotoLibrary {
  /** Resolves with temporary URIs, none if cancelled. Refuses with `photosDenied` or `tooManyPhotos`. */
  pick(use: ImageUse, limit: number): Promise<string[]>;
}

/** For file choosers that know no limit. Dropping the rest would lose photos unseen. */
export function withinLimit<Photo>(chosen: Photo[], limit: number): Photo[] {
  return chosen.length > limit
    ? refuse({code: 'tooManyPhotos', max: limit})
    : chosen;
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
