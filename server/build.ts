import { build } from 'esbuild';
import { fileURLToPath } from 'node:url';
import manifest from './package.json' with { type: 'json' };

// @alcove/shared is TypeScript source, so it is bundled. Other dependencies load from node_modules.
await build({
  absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
  entryPoints: ['index.ts', 'commands/*.ts', 'src/services/photos/heicWorker.js'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@alcove/shared'),
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  sourcemap: true,
});
