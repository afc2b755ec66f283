import '@expo/metro-runtime';
import { registerApp } from '@alcove/mobile/App';
import { SESSION_STORAGE_KEY } from '@alcove/mobile/store/sessionStore';
import { createBrowserServices } from './services/browserServices';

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

registerApp(services);
