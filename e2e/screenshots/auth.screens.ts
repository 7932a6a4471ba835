import {test} from '@playwright/test';
import {getButton, openApp} from '../support/browser';
import {createAccount, createEmail, finishAgeCheck} from '../support/members';
import {
  addProfilePhoto,
  choosePrivacy,
  fillBasics,
  requestCode,
} from '../support/onboarding';
import {apiUrl} from '../support/stack';
import {captureScreen} from './capture';

test('sign-in', async ({page}) => {
  await page.goto('/');
  await page.getByLabel('Your e-mail').waitFor();
  await captureScreen(page, 'auth-welcome');
  await getButton(page, 'English').click();
  await captureScreen(page, 'auth-language');
  await page.keyboard.press('Escape');
  await page.route('**/auth/code', route => route.abort(), {times: 1});
  await page.getByLabel('Your e-mail').fill('robin@example.com');
  await getButton(page, 'Send me a code').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'auth-welcome-unreachable', {
    expectedError: /auth\/code/,
  });
  await requestCode(page, createEmail());
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth-code-wrong', {expectedError: /auth\/verify/});
});

test('too many codes', async ({page}) => {
  const email = createEmail();
  for (let codeCount = 0; codeCount < 5; codeCount++) {
    await page.request.post(`${apiUrl}/auth/code`, {data: {email}});
  }
  await page.goto('/');
  await page.getByLabel('Your e-mail').fill(email);
  await getButton(page, 'Send me a code').click();
  await getButton(page, 'I already have a code').waitFor();
  await captureScreen(page, 'auth-welcome-limited', {expectedError: /429/});
});

test('age check', async ({page}) => {
  let status = 'pending';
  await page.route(`${apiUrl}/age-check`, route =>
    route.request().method() === 'GET'
      ? route.fulfill({json: {status}})
      : route.fallback(),
  );
  await openApp(page, await createAccount());
  await getButton(page, 'Start age check').waitFor();
  await captureScreen(page, 'auth-age-intro');
  await getButton(page, 'Start age check').click();
  await getButton(page, 'Close').waitFor();
  await captureScreen(page, 'auth-age-provider');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'auth-age-pending');
  status = 'failed';
  await page.getByText("We couldn't confirm your age").waitFor();
  await captureScreen(page, 'auth-age-failed');
});

test('profile setup', async ({page}) => {
  const account = await createAccount();
  await finishAgeCheck(account);
  await openApp(page, account);
  await getButton(page, 'Continue').click();
  await page.getByText('Enter a real date').waitFor();
  await captureScreen(page, 'auth-setup-invalid');
  await fillBasics(page, 'Eli');
  await captureScreen(page, 'auth-setup-1');
  await getButton(page, 'Continue').click();
  await addProfilePhoto(page);
  await captureScreen(page, 'auth-setup-2');
  await getButton(page, 'Continue').click();
  for (const name of ['Leather', 'Rubber', 'Boots']) {
    await page.getByRole('checkbox', {name}).click();
  }
  await captureScreen(page, 'auth-setup-3');
  await getButton(page, 'Continue with 3').click();
  await choosePrivacy(page);
  await captureScreen(page, 'auth-setup-4');
});
