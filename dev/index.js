import '../src/services/native/polyfills';
import {registerPhoneApp} from '../src/services/native/registerPhoneApp';
import {fakeProviders} from './providers';

registerPhoneApp({
  config: {
    apiUrl: process.env.CLASP_API_URL ?? 'http://localhost:8000',
    webUrl: process.env.CLASP_WEB_URL ?? 'http://localhost:5173',
  },
  providers: fakeProviders,
});
