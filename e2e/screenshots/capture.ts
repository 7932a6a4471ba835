import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import path from 'node:path';
import {setBrowserFontSize} from '../support/browser';
import {projectDirectory} from '../support/stack';

const ANIMATION_DURATION_MS = 400;
const DEFAULT_FONT_SIZE = 16;
const EXTRA_LAYOUTS = [
  {suffix: 'narrow', language: 'de', fontScale: 1, width: 320, height: 640},
  {suffix: 'large', language: 'en', fontScale: 2, width: 390, height: 844},
  {suffix: 'wide', language: 'en', fontScale: 1, width: 1280, height: 800},
];

const saveScreenshot = async (page: Page, fileName: string) => {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.images].every(
      image =>
        image.complete || !image.checkVisibility() || image.loading === 'lazy',
    ),
  );
  await page.screenshot({
    path: path.join(projectDirectory, 'screenshots', `${fileName}.png`),
  });
};

const checkAccessibility = async (page: Page, name: string) => {
  // react-native-web keeps aria-modal on a covered Modal but removes its role.
  const {violations} = await new AxeBuilder({page})
    .exclude('[aria-modal]:not([role])')
    .analyze();
  const severeViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(severeViolations, `axe on ${name}`).toEqual([]);
};

/** Call before going offline, when the languages can no longer be downloaded. */
export const preloadLanguages = async (page: Page) => {
  for (const {language} of EXTRA_LAYOUTS) {
    await page.evaluate(code => window.changeLanguage(code), language);
  }
};

/**
 * Saves the screen in light and dark. Unless QUICK is set, it also runs axe on
 * both and saves a narrow window in German, 200% text and a wide window.
 */
export const captureScreen = async (page: Page, name: string) => {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    await saveScreenshot(page, `${name}.${colorScheme}`);
    if (!process.env.QUICK) {
      await checkAccessibility(page, `${name}.${colorScheme}`);
    }
  }
  if (!process.env.QUICK) {
    const originalViewport = page.viewportSize()!;
    for (const {suffix, language, fontScale, ...viewport} of EXTRA_LAYOUTS) {
      await page.evaluate(code => window.changeLanguage(code), language);
      await setBrowserFontSize(page, DEFAULT_FONT_SIZE * fontScale);
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `${name}.${suffix}`);
    }
    await page.setViewportSize(originalViewport);
  }
};
