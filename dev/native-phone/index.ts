// The dev entry for a development build on a real phone: only Billing is a stand-in.
import '@alcove/mobile/services/native/intlPolyfills';
import { createLocalBilling } from '@alcove/dev-phone/services/localBilling';
import { registerApp } from '@alcove/mobile/App';
import { createNativeServices } from '@alcove/mobile/services/native/nativeServices';

const services = createNativeServices();
registerApp({
  ...services,
  createBilling: (api) => createLocalBilling(api, services.keyValueStorage),
});
