// The wall's dev entry: one IndexedDB database per pane, already paired in the sample scenario.
import { renderWall } from '@alcove/display/renderWall';
import { writeRegistration, type Registration } from '@alcove/display/setup/registration';
import { openIndexedDbStorage } from '@alcove/display/storage/indexedDbStorage';
import { callWorkbench } from './workbenchApi';

const ADVERTISING_INTERVAL_MS = 1000;

const query = new URLSearchParams(location.search);
const storageName = `alcove-wall-${query.get('scenario')}-${query.get('type')}`;

if (query.get('scenario') === 'sample') {
  const registration = await callWorkbench<Registration | null>(
    `/sample-walls/${query.get('type')}`,
  );
  if (registration)
    await writeRegistration(openIndexedDbStorage(storageName).keyValueStorage, registration);
}
await renderWall({ apiUrl: query.get('api') ?? location.origin, storageName });

// Stands in for a hardware frame's Bluetooth, which offers the code on its screen to nearby phones.
setInterval(() => {
  const advertisedCode = document.querySelector('[aria-label="Pairing code"]')?.textContent;
  const phoneFrame = parent.document.querySelector<HTMLIFrameElement>('iframe.phone');
  if (advertisedCode) phoneFrame?.contentWindow?.postMessage({ advertisedCode }, '*');
}, ADVERTISING_INTERVAL_MS);
