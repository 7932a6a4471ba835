import {test} from '@playwright/test';
import {openApp} from '../support/browser';
import {connectSeededMember, createMember} from '../support/members';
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
