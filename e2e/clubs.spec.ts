import {expect, test} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {getButton, openApp, openSecondDevice} from './support/browser';
import {chooseFiles} from './support/media';
import {createMember, getDemoImagePath, type Member} from './support/members';

const createClub = (owner: Member, fields = {}) =>
  owner.request('POST', '/clubs', {
    name: `Club ${randomUUID().slice(0, 8)}`,
    scope: 'international',
    ...fields,
  });

test('a member founds a local club', async ({page}) => {
  await openApp(page, await createMember('Jonas'), '/discover?pane=clubs');

  await getButton(page, /^Start a club/).click();
  await page.getByLabel('Name', {exact: true}).fill('Boot Society');
  await getButton(page, /^City/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Hamburg');
  await getButton(page, /^Hamburg.*Germany/)
    .first()
    .click();
  await getButton(page, 'Create club').click();

  await expect(page.getByRole('heading', {name: 'Boot Society'})).toBeVisible();
  await expect(page.getByText('Hamburg · 1 member')).toBeVisible();
});

test('a member joins an open club and leaves it', async ({page}) => {
  const club = await createClub(await createMember('Jonas'));
  await openApp(page, await createMember('Robin'), `/clubs/${club.id}`);

  await getButton(page, 'Join club').click();
  await expect(page.getByText('International · 2 members')).toBeVisible();

  await getButton(page, 'More options').click();
  await getButton(page, 'Leave club').click();
  await page.getByText(`Leave ${club.name}?`).waitFor();
  await getButton(page, 'Leave club').click();
  await expect(getButton(page, 'Join club')).toBeVisible();
});

test('the owner approves a request to join', async ({page, browser}) => {
  const owner = await createMember('Jonas');
  const club = await createClub(owner, {requiresApproval: true});
  await openApp(page, await createMember('Robin'), `/clubs/${club.id}`);
  await getButton(page, 'Ask to join').click();
  await getButton(page, 'Withdraw request').waitFor();

  const ownerPage = await openSecondDevice(browser, owner, `/clubs/${club.id}`);
  await getButton(ownerPage, '1 request to join').click();
  await getButton(ownerPage, 'Approve Robin').click();
  await expect(ownerPage.getByText('No open requests')).toBeVisible();
  await ownerPage.context().close();

  await page.reload();
  await expect(getButton(page, 'Write a post')).toBeVisible();
});

test('the owner hands the club over before leaving', async ({page}) => {
  const owner = await createMember('Jonas');
  const successor = await createMember('Robin');
  const club = await createClub(owner);
  await successor.request('PUT', `/clubs/${club.id}/membership`);
  await openApp(page, owner, `/clubs/${club.id}`);

  await getButton(page, 'More options').click();
  await getButton(page, 'Leave club').click();
  await getButton(page, 'Choose a new owner').click();
  await getButton(page, 'Manage Robin').click();
  await getButton(page, 'Make owner').click();
  await page.getByText('Hand the club to Robin?').waitFor();
  await getButton(page, 'Make owner').click();

  await expect(getButton(page, /^Robin.*Owner/)).toBeVisible();
});

test('the owner uploads a cover', async ({page}) => {
  const owner = await createMember('Jonas');
  const club = await createClub(owner);
  await openApp(page, owner, `/clubs/${club.id}`);

  await getButton(page, 'More options').click();
  await getButton(page, 'Edit club').click();
  await getButton(page, 'Add a photo').click();
  await chooseFiles(page, 'Choose from library', getDemoImagePath('bar-1'));
  await getButton(page, 'Done').click();
  await getButton(page, 'Change photo').waitFor();
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await owner.request('GET', `/clubs/${club.id}`)).cover)
    .not.toBeNull();
});

test('the owner archives a club and reopens it', async ({page}) => {
  const owner = await createMember('Jonas');
  const club = await createClub(owner);
  await openApp(page, owner, `/clubs/${club.id}`);

  await getButton(page, 'More options').click();
  await getButton(page, 'Archive club').click();
  await page.getByText(`Archive ${club.name}?`).waitFor();
  await getButton(page, 'Archive club').click();
  await page.getByText('This club is archived').waitFor();
  await getButton(page, 'More options').click();
  await getButton(page, 'Reopen club').click();

  await expect(getButton(page, 'Write a post')).toBeVisible();
});

test.describe('the owner of a club with a second member', () => {
  test.beforeEach(async ({page}) => {
    const owner = await createMember('Jonas');
    const member = await createMember('Piet');
    const club = await createClub(owner);
    await member.request('PUT', `/clubs/${club.id}/membership`);
    await openApp(page, owner, `/clubs/${club.id}/members`);
    await getButton(page, 'Manage Piet').click();
  });

  test('removes the member', async ({page}) => {
    await getButton(page, 'Remove from club').click();
    await page.getByText('Remove Piet?').waitFor();
    await getButton(page, 'Remove from club').click();

    await expect(page.getByText('Piet', {exact: true})).toBeHidden();
  });

  test('bans the member and lifts the ban', async ({page}) => {
    await getButton(page, 'Ban from club').click();
    await page.getByText('Ban Piet?').waitFor();
    await getButton(page, 'Ban from club').click();
    await page.getByRole('tab', {name: 'Banned'}).click();
    await getButton(page, 'Lift ban').click();

    await expect(page.getByText('Nobody is banned')).toBeVisible();
  });
});
