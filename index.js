import './src/services/native/polyfills';
import {registerPhoneApp} from './src/services/native/registerPhoneApp';

const apiUrl = process.env.CLASP_API_URL;
const webUrl = process.env.CLASP_WEB_URL;
if (!apiUrl || !webUrl) {
  throw new Error('CLASP_API_URL and CLASP_WEB_URL must be set when bundling');
}

registerPhoneApp({config: {apiUrl, webUrl}, providers: {}});
