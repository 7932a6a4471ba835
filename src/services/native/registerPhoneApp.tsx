import {AppRegistry} from 'react-native';
import {App} from '../../../App';
import {name as appName} from '../../../app.json';
import type {Services} from '../types';
import {nativePlatform} from '.';
import {registerBackgroundPressHandler} from './notifications';

export const registerPhoneApp = (entry: Omit<Services, 'platform'>): void => {
  const services = {...entry, platform: nativePlatform};
  const PhoneApp = () => <App services={services} />;
  registerBackgroundPressHandler();
  AppRegistry.registerComponent(appName, () => PhoneApp);
};
