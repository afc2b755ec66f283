import type { Subscription } from '@alcove/shared/contract/tiers';
import '@expo/metro-runtime';
import { registerApp } from '@alcove/mobile/App';
import { SESSION_STORAGE_KEY } from '@alcove/mobile/store/sessionStore';
import { preventScrollAfterLongPress } from './preventScrollAfterLongPress';
import { createBrowserServices } from './services/browserServices';
import { storeLocalSubscription } from './services/localBilling';

// The workbench and the browser tests pass `?api=…&pane=…`, and `#session=…` for a test login.
const query = new URLSearchParams(location.search);
const services = createBrowserServices({
  apiUrl: query.get('api') ?? location.origin,
  storageName: `alcove-phone-${query.get('pane') ?? 'default'}`,
});

const session = new URLSearchParams(location.hash.slice(1)).get('session');
if (session) {
  void services.secureStore.setItem(SESSION_STORAGE_KEY, session);
  history.replaceState(null, '', location.search);
}

// Browser tests set the local Billing's tier, trial and expiry by posting its record.
addEventListener('message', ({ data }: MessageEvent<{ subscription?: Subscription } | null>) => {
  if (data?.subscription) void storeLocalSubscription(services.keyValueStorage, data.subscription);
});

preventScrollAfterLongPress();
registerApp(services);
