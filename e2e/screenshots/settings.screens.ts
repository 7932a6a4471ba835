import {test} from '@playwright/test';
import {openApp} from '../support/browser';
import {connectSeededMember} from '../support/members';
import {captureScreen} from './capture';

test('settings', async ({page}) => {
  page.on('console', m => console.log(m.text().slice(0, 400)));
  page.on('pageerror', m => console.log(m.stack));
  await openApp(page, await connectSeededMember('free@example.com'), '/me');
  await page.getByRole('heading', {name: 'Me'}).waitFor();
  await captureScreen(page, 'me');
});
