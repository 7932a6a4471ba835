import {createLazyScreen} from '../../src/navigation/lazyScreen';

export const ModerationConsole = createLazyScreen(
  () => import('./Console'),
).LazyScreen;
