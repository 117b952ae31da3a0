import { defineConfig } from 'rolldown';
import manifest from './package.json' with { type: 'json' };

// Core is TypeScript source, so it is bundled. Every other dependency is loaded from node_modules.
const installed = Object.keys(manifest.dependencies).filter((name) => name !== 'drywake-core');

export default defineConfig({
  input: 'src/main.ts',
  platform: 'node',
  external: (id) => installed.some((name) => id === name || id.startsWith(`${name}/`)),
  output: { dir: 'dist', format: 'esm', sourcemap: true },
});
