import {renderBrowserApp} from '../../web/renderBrowserApp';
import {fakeProviders} from '../providers';

renderBrowserApp(fakeProviders);
