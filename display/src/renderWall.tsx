import '@fontsource-variable/inter/index.css';
import './locales/i18n';
import './theme.css';
import { BRAND_COLORS } from '@alcove/shared/brand';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { ServicesContext, type WallOptions } from './services';
import { readRegistration } from './setup/registration';
import { openIndexedDbStorage } from './storage/indexedDbStorage';
import { Wall } from './Wall';

const RELOAD_DELAY_MS = 10_000;

/** Nobody attends a wall, so it recovers from a rendering error by reloading. */
function scheduleReload(error: unknown): void {
  reportError(error);
  setTimeout(() => location.reload(), RELOAD_DELAY_MS);
}

export async function renderWall(options: WallOptions): Promise<void> {
  for (const [name, color] of Object.entries(BRAND_COLORS)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
  const services = { ...options, ...openIndexedDbStorage(options.storageName) };
  const registration = await readRegistration(services.keyValueStorage);
  const container = document.body.appendChild(document.createElement('main'));

  createRoot(container, { onUncaughtError: scheduleReload }).render(
    <ServicesContext value={services}>
      <QueryClientProvider client={new QueryClient()}>
        <Wall initialRegistration={registration} />
      </QueryClientProvider>
    </ServicesContext>,
  );
}
