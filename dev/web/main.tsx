import {changeLanguage} from '../../src/i18n';
import {renderBrowserApp} from '../../web/renderBrowserApp';
import {fakeProviders} from '../providers';

// The screenshot run switches language without leaving the screen.
Object.assign(window, {changeLanguage});

renderBrowserApp(fakeProviders);
