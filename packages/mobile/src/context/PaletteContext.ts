// The colours of the current appearance. The Guidance screen supplies its own.
import { createContext } from 'react';
import { PALETTES } from '../theme/tokens';

export const PaletteContext = createContext(PALETTES.light);
