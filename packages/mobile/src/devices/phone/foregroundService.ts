// Android's foreground service and its notification, over react-native-notify-kit.
import { Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
} from 'react-native-notify-kit';
import type { Devices } from '..';
import { createEmitter } from '../emitter';
import type {
  ForegroundService,
  NotificationAction,
  Permissions,
  ServiceNotification,
} from '../system';

const NOTIFICATION_ID = 'foreground-service';
const CHANNEL_ID = 'guidance';
const ACTION_TITLES: Record<NotificationAction, string> = {
  repeat: 'Repeat',
  stop: 'Stop',
};

type ServiceDependencies = Pick<Devices, 'lifecycle' | 'permissions'>;

/** From Android 14, a service type without its permission crashes the process. */
async function getPermittedTypes(
  permissions: Permissions
): Promise<AndroidForegroundServiceType[]> {
  const types: AndroidForegroundServiceType[] = [];
  if ((await permissions.checkPermission('location')) === 'granted') {
    types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION);
  }
  if ((await permissions.checkPermission('bluetooth')) === 'granted') {
    types.push(
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE
    );
  }
  return types;
}

async function displayNotification(
  { title, actions }: ServiceNotification,
  foregroundServiceTypes: AndroidForegroundServiceType[]
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Guidance and alerts',
    // The lock screen hides notifications of lower importance.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    // The library parses the title as HTML, and it can hold a place name.
    title: title.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes,
      category: AndroidCategory.NAVIGATION,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'ic_notification',
      autoCancel: false,
      onlyAlertOnce: true,
      actions: actions.map(id => ({
        title: ACTION_TITLES[id],
        pressAction: { id },
      })),
    },
  });
}

function createAndroidService({
  lifecycle,
  permissions,
}: ServiceDependencies): ForegroundService {
  const actions = createEmitter<NotificationAction>();
  let notification: ServiceNotification | null = null;
  let runningTypes: AndroidForegroundServiceType[] = [];
  let pendingUpdate = Promise.resolve();

  async function updateService(): Promise<void> {
    const permittedTypes = await getPermittedTypes(permissions);
    // Android lets only a visible app start the service or change its types.
    const types = lifecycle.isActive() ? permittedTypes : runningTypes;
    if (notification && types.length > 0) {
      await displayNotification(notification, types);
      runningTypes = types;
    } else if (runningTypes.length > 0) {
      await notifee.stopForegroundService();
      runningTypes = [];
    }
  }

  function setNotification(nextNotification: ServiceNotification | null): void {
    notification = nextNotification;
    pendingUpdate = pendingUpdate.then(updateService).catch(console.warn);
  }

  function handleEvent({ type, detail }: Event): void {
    const id = detail.pressAction?.id;
    if (type === EventType.ACTION_PRESS && (id === 'repeat' || id === 'stop'))
      actions.emit(id);
  }

  // The service runs until this promise settles or stopForegroundService is called.
  notifee.registerForegroundService(() => new Promise(() => {}));
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  lifecycle.watchActive(isActive => {
    if (isActive && notification) setNotification(notification);
  });

  return {
    startService: setNotification,
    stopService: () => setNotification(null),
    watchActions: actions.subscribe,
  };
}

export function createPhoneForegroundService(
  dependencies: ServiceDependencies
): ForegroundService {
  if (Platform.OS === 'android') return createAndroidService(dependencies);
  // iOS keeps the app running through the background modes in Info.plist.
  return {
    startService: () => {},
    stopService: () => {},
    watchActions: () => () => {},
  };
}
