import {lazy} from 'react';
import type {Camera} from '../photos';

type CameraLibrary = typeof import('react-native-vision-camera');

/** Loading the library wakes the phone's camera service, so both members put it off until they are used. */
export const camera: Camera = {
  async requestAccess() {
    const {VisionCamera}: CameraLibrary = require('react-native-vision-camera');
    // After one denial Android still reports "not determined", so only the request's result tells.
    return (
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      VisionCamera.requestCameraPermission()
    );
  },
  Viewfinder: lazy(async () => {
    const {Viewfinder}: typeof import('./Viewfinder') = require('./Viewfinder');
    return {default: Viewfinder};
  }),
};
