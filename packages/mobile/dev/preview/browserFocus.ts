// Stands in for moving the screen reader's focus, by moving the DOM's.
import type { HostInstance } from 'react-native';

export function moveBrowserFocus(view: HostInstance): void {
  // react-native-web's host instances are DOM elements.
  const element = view as unknown as HTMLElement;
  if (element.tabIndex < 0) element.setAttribute('tabindex', '-1');
  element.focus();
}
