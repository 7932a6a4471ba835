import {renderBrowserApp} from './renderBrowserApp';

renderBrowserApp({});
