import {test} from '@playwright/test';
import notificationTexts from '../../src/i18n/locales/en/notifications.json';
import {getButton, openApp} from '../support/browser';
import {connectSeededMember, createMember} from '../support/members';
import {apiUrl} from '../support/stack';
import {captureScreen} from './capture';

const SCREENS = [
  {name: 'main', route: '/settings', text: 'Appearance'},
  {name: 'edit-profile', route: '/me/edit', text: 'Display name'},
  {name: 'inbox', route: '/notifications', text: 'Mika wants'},
  {
    name: 'notifications',
    route: '/settings/notifications',
    text: 'Show previews',
  },
  {name: 'language', route: '/settings/language', text: 'Polski'},
  {name: 'email', route: '/settings/email', text: 'You sign in with'},
  {name: 'deletion', route: '/settings/delete', text: 'Leave Clasp'},
  {name: 'paywall', route: '/membership', text: '€59.99'},
];

test('settings', async ({page}) => {
  const member = await connectSeededMember('free@example.com');
  for (const {name, route, text} of SCREENS) {
    await openApp(page, member, route);
    await page.getByText(text).waitFor();
    await captureScreen(page, `settings-${name}`);
  }
});

test('paywall of a member', async ({page}) => {
  await openApp(
    page,
    await connectSeededMember('paid@example.com'),
    '/membership',
  );
  await page.getByText('Active until').waitFor();
  await captureScreen(page, 'settings-paywall-member');
});

test('empty inbox', async ({page}) => {
  await openApp(page, await createMember('Newcomer'), '/notifications');
  await page.getByText('Nothing new yet').waitFor();
  await captureScreen(page, 'settings-inbox-empty');
});

test('inbox with every kind of notification', async ({page}) => {
  const member = await connectSeededMember('free@example.com');
  const [template] = (await member.request('GET', '/notifications')).items;
  const items = Object.entries(notificationTexts.kinds).map(
    ([kind, text], index) => ({
      ...template,
      id: kind,
      kind,
      category: kind.startsWith('event') ? 'events' : null,
      actor: text.includes('{{name}}') ? template.actor : null,
      subject: 'Second Skin: Winter Edition',
      isRead: index > 2,
    }),
  );
  await page.route(`${apiUrl}/notifications`, route =>
    route.fulfill({json: {items, nextCursor: null}}),
  );
  await openApp(page, member, '/notifications');
  await page.getByText('liked your post').waitFor();
  await captureScreen(page, 'settings-inbox-full');
});

test('end of the profile form', async ({page}) => {
  await openApp(
    page,
    await connectSeededMember('free@example.com'),
    '/me/edit',
  );
  await page.getByText('Leather', {exact: true}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-edit-profile-end');
});

test('kinks in the profile form', async ({page}) => {
  await openApp(
    page,
    await connectSeededMember('free@example.com'),
    '/me/edit',
  );
  await getButton(page, 'Edit').click();
  await page.getByRole('checkbox', {name: 'Leather'}).waitFor();
  await captureScreen(page, 'settings-edit-kinks');
});
