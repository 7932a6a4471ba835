import {expect, test, type Page} from '@playwright/test';
import {getButton, openApp, setBrowserFontSize} from './support/browser';
import {
  createAccount,
  createMember,
  readLatestCode,
  type Member,
} from './support/members';
import {requestCode} from './support/onboarding';

const signIn = async (page: Page, {email}: Member) => {
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await readLatestCode(email));
};

const signOutFromSettings = async (page: Page) => {
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await page.getByLabel('Your e-mail').waitFor();
};

test('a link opened while signed out opens its screen after sign-in', async ({
  page,
}) => {
  const member = await createMember('Robin');
  await page.goto('/settings/language');

  await signIn(page, member);

  await expect(page.getByText('Polski')).toBeVisible();
});

test('the screen left at sign-out is not reopened by the next sign-in', async ({
  page,
}) => {
  await openApp(page, await createMember('Robin'), '/settings');
  await signOutFromSettings(page);

  await signIn(page, await createMember('Amara'));

  await expect(page.getByText('Follow people or join a club')).toBeVisible();
});

test('going back in the browser after sign-out stays on the welcome screen', async ({
  page,
}) => {
  await openApp(page, await createMember('Robin'), '/me');
  await getButton(page, 'Settings').click();
  await signOutFromSettings(page);

  await page.goBack();

  await expect(page.getByLabel('Your e-mail')).toBeVisible();
});

test('a member link shows the age check to a pending account', async ({
  page,
}) => {
  await openApp(page, await createAccount(), '/chats');

  await expect(getButton(page, 'Start age check')).toBeVisible();
});

for (const route of ['/welcome', '/no-such-screen']) {
  test(`${route} shows a member the feed`, async ({page}) => {
    await openApp(page, await createMember('Robin'), route);

    await expect(page.getByText('Follow people or join a club')).toBeVisible();
  });
}

test('the rail of a wide window leads from a detail screen to a tab', async ({
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await openApp(page, await createMember('Robin'), '/settings');

  await page.getByRole('tab', {name: 'Chats'}).click();

  await expect(
    page.getByRole('heading', {name: 'Chats'}).first(),
  ).toBeVisible();
  await expect(page.getByRole('tab', {selected: true})).toHaveText('Chats');
});

test("text follows the browser's font size setting", async ({page}) => {
  await page.goto('/');
  const emailField = page.getByLabel('Your e-mail');
  await emailField.waitFor();

  await setBrowserFontSize(page, 24);

  await expect(emailField).toHaveCSS('font-size', '24px');
});

test('a pending link survives a reload during sign-in', async ({page}) => {
  const {email} = await createMember('Robin');
  await page.goto('/settings/language');
  await requestCode(page, email);
  await page.reload();

  await page.getByLabel('6-digit code').fill(await readLatestCode(email));

  await expect(page.getByText('Polski')).toBeVisible();
});

test('signing out discards a pending link', async ({page}) => {
  await openApp(page, await createAccount(), '/settings/language');
  await getButton(page, /^More/).click();
  await getButton(page, 'Sign out').click();

  await signIn(page, await createMember('Amara'));

  await expect(page.getByText('Follow people or join a club')).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({viewport: {width: 1280, height: 400}});

  const getSelectedTab = (page: Page) =>
    page.getByRole('tablist').first().getByRole('tab', {selected: true});

  test('the rail selects the home tab of a linked screen', async ({page}) => {
    await openApp(page, await createMember('Robin'), '/hosting');

    await expect(getSelectedTab(page)).toHaveText('Events');
  });

  test('the rail keeps the tab that opened a detail screen', async ({page}) => {
    await openApp(page, await createMember('Robin'), '/me');

    await getButton(page, 'Settings').click();

    await page.getByText('Appearance').waitFor();
    await expect(getSelectedTab(page)).toHaveText('Me');
  });

  test('pressing the selected rail tab scrolls to the top', async ({page}) => {
    await openApp(page, await createMember('Robin'), '/me');
    const displayName = page.getByText('Robin', {exact: true});
    await displayName.hover();
    await page.mouse.wheel(0, 1000);
    await expect(displayName).not.toBeInViewport();

    await getSelectedTab(page).click();

    await expect(displayName).toBeInViewport();
  });
});
