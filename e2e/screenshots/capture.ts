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
  const {violations} = await new AxeBuilder({page}).analyze();
  const severeViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(severeViolations, `axe on ${name}`).toEqual([]);
};

/** Checks everything that the page has logged since the previous capture. */
const checkConsole = async (
  page: Page,
  name: string,
  expectedError?: RegExp,
) => {
  const messages = await page.consoleMessages({filter: 'all'});
  const pageErrors = await page.pageErrors({filter: 'all'});
  await page.clearConsoleMessages();
  await page.clearPageErrors();
  const unexpectedErrors = messages
    .filter(message => ['warning', 'error'].includes(message.type()))
    .map(message => `${message.text()} (${message.location().url})`)
    .concat(pageErrors.map(String))
    .filter(text => !expectedError?.test(text));
  expect.soft(unexpectedErrors, `console on ${name}`).toEqual([]);
};

/** Call before going offline, when the languages can no longer be downloaded. */
export const preloadLanguages = async (page: Page) => {
  for (const {language} of EXTRA_LAYOUTS) {
    await page.evaluate(code => window.changeLanguage(code), language);
  }
};

/**
 * Saves the screen in light and dark. Unless QUICK is set, it also runs axe on
 * both and saves a narrow window in German, 200% text and a wide window. It fails
 * on a console warning, console error or page error, except `expectedError`.
 */
export const captureScreen = async (
  page: Page,
  name: string,
  {expectedError}: {expectedError?: RegExp} = {},
) => {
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
  await checkConsole(page, name, expectedError);
};
