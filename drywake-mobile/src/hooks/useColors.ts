import { createContext, use } from 'react';
import palette from '../constants/palette.json';

export type Colors = typeof palette.light;

export const ColorsContext = createContext<Colors>(palette.light);

/** The palette, for icons and charts, which take no class names. */
export function useColors(): Colors {
  return use(ColorsContext);
}
