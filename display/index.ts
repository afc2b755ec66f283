import { HOUR_MS } from '@alcove/shared/calendar/dates';
import { registerSW } from 'virtual:pwa-register';
import { renderWall } from './src/renderWall';

// Nobody reloads a wall, so it polls for a new version, which reloads the page once installed.
registerSW({
  immediate: true,
  onRegisteredSW(_url, registration) {
    setInterval(() => void registration?.update().catch(() => undefined), HOUR_MS);
  },
});

await renderWall({ apiUrl: location.origin, storageName: 'alcove-wall' });
