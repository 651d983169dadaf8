// The devices that React Native itself provides: app state, alerts and text size.
import { Alert, AppState, Dimensions, PixelRatio } from 'react-native';
import type { AppLifecycle, Dialogs, Display } from '../system';
import { createObservedValue } from './observedValue';

export function createPhoneLifecycle(): AppLifecycle {
  const isActive = createObservedValue(AppState.currentState === 'active');
  AppState.addEventListener('change', state =>
    isActive.setValue(state === 'active')
  );
  return { isActive: isActive.getValue, watchActive: isActive.watchValue };
}

export function createPhoneDisplay(): Display {
  const fontScale = createObservedValue(PixelRatio.getFontScale());
  Dimensions.addEventListener('change', ({ window }) =>
    fontScale.setValue(window.fontScale)
  );
  return {
    getFontScale: fontScale.getValue,
    watchFontScale: fontScale.watchValue,
  };
}

export function createPhoneDialogs(): Dialogs {
  return {
    confirmAction: ({
      title,
      message,
      confirmLabel,
      cancelLabel,
      isDestructive,
    }) =>
      new Promise(resolve => {
        Alert.alert(
          title,
          message,
          [
            {
              text: cancelLabel,
              style: 'cancel',
              onPress: () => resolve(false),
            },
            {
              text: confirmLabel,
              style: isDestructive ? 'destructive' : 'default',
              onPress: () => resolve(true),
            },
          ],
          { cancelable: true, onDismiss: () => resolve(false) }
        );
      }),
  };
}
