// Returns the colours that apply at this point of the component tree.
import { useContext } from 'react';
import { PaletteContext } from '../context/PaletteContext';
import type { Palette } from '../theme/tokens';

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
