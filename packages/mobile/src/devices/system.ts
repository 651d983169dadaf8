// Services of the operating system.
import type { Subscribe } from './emitter';

export type PermissionName =
  'location' | 'microphone' | 'bluetooth' | 'notifications';
/** 'approximate' applies to location only, and is not enough for guidance. */
export type PermissionStatus =
  'undetermined' | 'granted' | 'approximate' | 'denied';

export interface Permissions {
  /** Android reports an earlier refusal as 'undetermined'. */
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openAppSettings: () => void;
  openBluetoothSettings: () => void;
}

export interface Connectivity {
  /** True while reachability is unknown, so that requests are still attempted. */
  isOnline: () => boolean;
  watchOnline: Subscribe<boolean>;
}

export interface AppLifecycle {
  /** False in the background and while the screen is locked. */
  isActive: () => boolean;
  watchActive: Subscribe<boolean>;
}

export type NotificationAction = 'repeat' | 'stop';

export interface ServiceNotification {
  title: string;
  actions: NotificationAction[];
}

/**
 * Android's foreground service. A start from the background waits until the app
 * is active. On iOS these calls do nothing.
 */
export interface ForegroundService {
  /** Starts the service, or updates the notification of a running one. */
  startService: (notification: ServiceNotification) => void;
  stopService: () => void;
  watchActions: Subscribe<NotificationAction>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Shows the system's modal alert. Resolves true when the user confirms. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
}

/** The OS scales text itself. Layouts read the scale to stack their rows. */
export interface Display {
  getFontScale: () => number;
  watchFontScale: Subscribe<number>;
}

export interface AppInfo {
  appVersion: string;
  /** Such as "iOS 27.1". */
  osVersion: string;
}

export interface RandomSource {
  createUuid: () => string;
}
