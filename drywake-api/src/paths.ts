import { fileURLToPath } from 'node:url';

// Both `src/` and the bundle's `dist/` lie one level below the package.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const PANEL_DIR = fileURLToPath(new URL('../../drywake-panel/dist', import.meta.url));
