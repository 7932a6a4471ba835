import {expect, test} from '@playwright/test';
import {getButton, openApp} from './support/browser';
import {
  createAccount,
  createEmail,
  finishAgeCheck,
  readLatestCode,
} from './support/members';
import {
  addProfilePhoto,
  choosePrivacy,
  fillBasics,
  requestCode,
} from './support/onboarding';

test('acceptance check 1: a pending account sees the waiting screen and no feed', async ({
  page,
}) => {
  await openApp(page, await createAccount());

  await expect(page.getByText('Waiting for your age check')).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Feed'})).toHaveCount(0);
});

test('acceptance check 2: a birthday 17 years ago shows an error and is not saved', async ({
  page,
}) => {
  const account = await createAccount();
  await finishAgeCheck(account);
  await openApp(page, account);

  await fillBasics(page, 'Sam', new Date().getFullYear() - 17);
  await getButton(page, 'Continue').click();

  await expect(
    page.getByText('You must be 18 or over to use Clasp.'),
  ).toBeVisible();
  expect((await account.request('GET', '/me')).birthday).toBeNull();
});

test('a new member signs in, passes the age check and completes a profile', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/');
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await readLatestCode(email));
  await getButton(page, 'Start age check').click();
  await fillBasics(page, 'Newcomer');
  await getButton(page, 'Continue').click();
  await addProfilePhoto(page);
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', {name: 'Leather'}).click();
  await getButton(page, 'Continue with 1').click();
  await choosePrivacy(page);
  await getButton(page, 'Join Clasp').click();

  await expect(page.getByText('Follow people or join a club')).toBeVisible();
});

test('a failed age check blocks the account', async ({page}) => {
  await openApp(page, await createAccount('fail-age@example.com'));

  await getButton(page, 'Start age check').click();

  await expect(page.getByText("We couldn't confirm your age")).toBeVisible();
});

test('a refused step says so beside the button in a low window', async ({
  page,
}) => {
  const account = await createAccount();
  await finishAgeCheck(account);
  await page.setViewportSize({width: 320, height: 480});
  await openApp(page, account);
  await page.getByLabel('Display name').fill('Sam');

  await getButton(page, 'Continue').click();

  await expect(page.getByText('Something above needs')).toBeInViewport();
});

test('a field error follows a change of language', async ({page}) => {
  await page.goto('/');
  await getButton(page, 'Send me a code').click();
  await page.getByText('Enter a valid e-mail address.').waitFor();

  await getButton(page, 'English').click();
  await page.getByRole('radio', {name: 'Deutsch'}).click();

  await expect(page.getByRole('alert')).toContainText('E-Mail-Adresse');
});
