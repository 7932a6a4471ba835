import type {BrowserFontScale} from '../../../src/services/device';

const DEFAULT_FONT_SIZE = 16;

const getScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_FONT_SIZE;

export const browserFontScale: BrowserFontScale = {
  getScale,
  // The setting fires no event, but it resizes an element measured in rem.
  onChange: listener => {
    const probe = document.createElement('div');
    probe.style.cssText = 'position: fixed; width: 1rem; height: 0';
    document.body.append(probe);
    const observer = new ResizeObserver(() => listener(getScale()));
    observer.observe(probe);
    return () => {
      observer.disconnect();
      probe.remove();
    };
  },
};
