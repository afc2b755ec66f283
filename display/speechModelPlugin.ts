import { createRequire } from 'node:module';
import { join } from 'node:path';
import { normalizePath, type PluginOption } from 'vite';
import { viteStaticCopy } from 'vite-plugin-static-copy';
import { MODEL_PATH } from './src/voice/engine/modelPath';

export const MODEL_DIRECTORY = join(
  createRequire(import.meta.url).resolve('soundswallower'),
  '../model/en-us',
);

/** SoundSwallower fetches its model by file name, and leaves it to the bundler to copy the files. */
export function serveSpeechModel(): PluginOption {
  return viteStaticCopy({
    targets: [{ src: `${normalizePath(MODEL_DIRECTORY)}/*`, dest: MODEL_PATH }],
  });
}
