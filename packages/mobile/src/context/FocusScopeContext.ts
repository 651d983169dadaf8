// Lets the parts of a screen take part in its screen-reader focus handling.
import { createContext, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

export type FocusTarget = RefObject<HostInstance | null>;

export interface FocusScope {
  /** Focuses `target` in place of the screen's title. */
  requestFocus: (target: FocusTarget) => void;
  /** Focus stays on `target`, or returns to it with the user, unless it unmounts. */
  reportInteraction: (target: FocusTarget) => void;
}

export const FocusScopeContext = createContext<FocusScope | null>(null);
