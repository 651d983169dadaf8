// Lets the parts of a screen take part in its screen-reader focus handling.
import { createContext, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

export type FocusTarget = RefObject<HostInstance | null>;

export interface FocusScope {
  /** Focuses `target` in place of the screen's title. */
  requestFocus: (target: FocusTarget) => void;
  /** Cancels a pending move. If the user left the screen, focus returns to `target`. */
  reportInteraction: (target: FocusTarget) => void;
}

export const FocusScopeContext = createContext<FocusScope | null>(null);
