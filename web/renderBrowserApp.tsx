import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {i18n} from '../src/i18n';
import type {Providers} from '../src/services/providers';
import {pressTogglesWithSpaceBar} from './keyboard';
import {browserPlatform} from './services';
import {reloadOnSignOutInAnotherTab} from './services/tokenStore';
import './styles.css';

export const renderBrowserApp = (providers: Providers): void => {
  const config = {
    apiUrl: import.meta.env.CLASP_API_URL,
    webUrl: window.location.origin,
  };
  reloadOnSignOutInAnotherTab();
  pressTogglesWithSpaceBar();
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  createRoot(document.getElementById('root')!).render(
    <App services={{config, platform: browserPlatform, providers}} />,
  );
};
