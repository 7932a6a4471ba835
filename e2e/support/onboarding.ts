import type {Page} from '@playwright/test';
import {getButton} from './browser';
import {chooseFiles} from './media';
import {getDemoImagePath} from './members';

export const requestCode = async (page: Page, email: string) => {
  await page.getByLabel('Your e-mail').fill(email);
  await getButton(page, 'Send me a code').click();
  await page.getByRole('heading', {name: 'Check your e-mail'}).waitFor();
};

export const fillBasics = async (
  page: Page,
  name: string,
  birthYear = 1990,
) => {
  await page.getByLabel('Display name').fill(name);
  await page.getByLabel('Day', {exact: true}).fill('1');
  await page.getByLabel('Month', {exact: true}).fill('1');
  await page.getByLabel('Year', {exact: true}).fill(String(birthYear));
  await getButton(page, /^Home city/).click();
  await page.getByLabel('Search for a city').fill('berl');
  await getButton(page, /^Berlin/)
    .first()
    .click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
};

export const addProfilePhoto = async (page: Page) => {
  await getButton(page, 'Add a photo').click();
  await chooseFiles(
    page,
    'Choose from library',
    getDemoImagePath('portrait-26'),
  );
  await getButton(page, 'Done').click();
  await getButton(page, 'Remove photo 1').waitFor();
};

export const choosePrivacy = async (page: Page) => {
  await page.getByRole('radio', {name: /^Open/}).click();
  await page.getByRole('checkbox', {name: /community rules/}).click();
  await page.getByRole('checkbox', {name: /sensitive data/}).click();
};
