import AxeBuilder from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';
import {getButton, openApp} from './support/browser';
import {createMember} from './support/members';

const CITY_FIELD = /^Home city/;

const openCitySheet = async (page: Page) => {
  await openApp(page, await createMember('Robin'), '/me/edit');
  await getButton(page, CITY_FIELD).press('Enter');
  const sheet = page.getByRole('dialog');
  await sheet.waitFor();
  return sheet;
};

/** Escape in a report sheet with a note opens the discard dialog over it. */
const openDialogOverSheet = async (page: Page) => {
  const {id} = await createMember('Amara');
  await openApp(page, await createMember('Robin'), `/report/user/${id}`);
  await page.getByLabel('Details (optional)').fill('A note');
  await page.keyboard.press('Escape');
  const dialog = page.getByRole('dialog', {name: 'Discard your changes?'});
  await dialog.waitFor();
  return dialog;
};

test('a sheet takes the focus', async ({page}) => {
  const sheet = await openCitySheet(page);

  await expect(sheet.locator(':focus')).toHaveCount(1);
});

for (const key of ['Tab', 'Shift+Tab']) {
  test(`${key} keeps the focus inside a sheet`, async ({page}) => {
    const sheet = await openCitySheet(page);

    for (let pressCount = 0; pressCount < 12; pressCount++) {
      await page.keyboard.press(key);

      await expect(sheet.locator(':focus')).toHaveCount(1);
    }
  });
}

test('Escape closes a sheet and returns the focus to its opener', async ({
  page,
}) => {
  const sheet = await openCitySheet(page);

  await page.keyboard.press('Escape');

  await expect(sheet).toBeHidden();
  await expect(getButton(page, CITY_FIELD)).toBeFocused();
});

test('a dialog focuses its text, not its destructive button', async ({
  page,
}) => {
  const dialog = await openDialogOverSheet(page);

  await expect(dialog.locator(':focus')).toContainText('Discard your changes?');
});

test('Escape closes only the dialog over a sheet', async ({page}) => {
  const dialog = await openDialogOverSheet(page);

  await page.keyboard.press('Escape');

  await expect(dialog).toBeHidden();
  await expect(
    page.getByRole('textbox', {name: 'Details (optional)'}),
  ).toBeFocused();
});

test('a sheet under a dialog breaks no ARIA rule', async ({page}) => {
  await openDialogOverSheet(page);

  const {violations} = await new AxeBuilder({page})
    .withTags('cat.aria')
    .analyze();

  expect(violations.map(({id}) => id)).toEqual([]);
});

test('the space bar selects a radio button', async ({page}) => {
  await openApp(page, await createMember('Robin'), '/settings');
  const darkOption = page.getByRole('radio', {name: 'Dark'});

  await darkOption.press('Space');

  await expect(darkOption).toBeChecked();
});
