import {AppRegistry} from 'react-native';
import {App} from '../../../App';
import {name as appName} from '../../../app.json';
import type {Services} from '../types';
import {nativePlatform} from '.';
import {deleteTemporaryFiles} from './media/temporaryFiles';
import {registerPressHandlers} from './notifications';

export const registerPhoneApp = (entry: Omit<Services, 'platform'>): void => {
  const services = {...entry, platform: nativePlatform};
  const PhoneApp = () => <App services={services} />;
  // Left behind if the system killed the app during a selection.
  deleteTemporaryFiles();
  registerPressHandlers();
  AppRegistry.registerComponent(appName, () => PhoneApp);
};
