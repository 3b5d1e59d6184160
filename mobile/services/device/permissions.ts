import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { notificationPermission } from '../notifications/permission';

export interface Permission {
  name: string;
  purpose: string;
  /** Reads the answer without asking the user. */
  check(): Promise<PermissionResponse>;
  request(): Promise<PermissionResponse>;
}

export const permissions: Permission[] = [
  {
    name: 'Camera',
    purpose: 'Photos, videos and barcodes',
    check: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  {
    name: 'Microphone',
    purpose: 'Voice clock-on and video sound',
    // expo-audio's check would prompt in a browser.
    check: () => Camera.getMicrophonePermissionsAsync(),
    request: () => Camera.requestMicrophonePermissionsAsync(),
  },
  ...(notificationPermission ? [notificationPermission] : []),
];
