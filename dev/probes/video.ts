import { ApiError, type ErrorDetails } from '@alcove/shared/contract/errors';
import { createInstance } from 'i18next';
import { openAsBlob } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { ENGLISH_NAMESPACES } from '@alcove/mobile/locales/english';
import { sendVideo } from '../media/sendVideo';
import { fetchAs } from '../media/uploadMedia';
import { createOwner, createPairedDevice } from '../server/accounts';
import { startTemporaryServer } from '../server/temporaryServer';

// Uploads every file in a directory to a frame, and saves what that frame would play.
const [inputDirectory = '', outputDirectory = ''] = process.argv.slice(2);
if (!outputDirectory) throw new Error('usage: probe:video INPUT_DIRECTORY OUTPUT_DIRECTORY');

const translate = await createInstance().init({
  lng: 'en',
  resources: { en: ENGLISH_NAMESPACES },
  fallbackNS: Object.keys(ENGLISH_NAMESPACES),
});
const server = await startTemporaryServer();
const owner = await createOwner(server);
const frame = await createPairedDevice(server, owner, 'frame');

function describeRefusal({ code, details }: { code: string; details: ErrorDetails }) {
  const message = translate(`errors.${code}`, { replace: details, defaultValue: '' });
  return { result: 'refused', message };
}

async function probeFile(file: string) {
  try {
    const video = await sendVideo(owner, frame.id, await openAsBlob(resolve(inputDirectory, file)));
    if (video.failure) return describeRefusal(video.failure);
    const output = resolve(outputDirectory, `${file}.mp4`);
    await writeFile(
      output,
      Buffer.from(await (await fetchAs(frame, video.mediaUrl)).arrayBuffer()),
    );
    return { result: 'ready', output };
  } catch (error) {
    if (error instanceof ApiError) return describeRefusal(error);
    throw error;
  }
}

try {
  await mkdir(outputDirectory, { recursive: true });
  const entries = await readdir(inputDirectory, { withFileTypes: true });
  for (const entry of entries) {
    if (entry.isDirectory() || entry.name === 'expected.json') continue;
    console.log(JSON.stringify({ file: entry.name, ...(await probeFile(entry.name)) }));
  }
} finally {
  await server.close();
}
