import './src/services/native/intlPolyfills';
import { registerApp } from './src/App';
import { createNativeServices } from './src/services/native/nativeServices';

registerApp(createNativeServices());
