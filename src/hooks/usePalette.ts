import { createContext, use } from 'react';
import { palettes } from '@/constants';
import type { Palette } from '@/constants';

/** Every label needs it, so one listener to the system's setting serves them all. */
export const PaletteContext = createContext<Palette>(palettes.light);

export const usePalette = (): Palette => use(PaletteContext);
