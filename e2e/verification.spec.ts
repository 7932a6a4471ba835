import {expect, test} from '@playwright/test';
import {getButton, openApp} from './support/browser';
import {
  createFriendship,
  createMember,
  createModerator,
  type Member,
} from './support/members';

const createMemberWithPhoto = async (displayName: string) => {
  const member = await createMember(displayName);
  await member.request('PATCH', '/me', {
    photoKeys: [await member.uploadImage('portrait-01')],
  });
  return member;
};

const approveSelfie = async (moderator: Member, member: Member) => {
  const queue = await moderator.request(
    'GET',
    '/moderation/verifications?limit=100',
  );
  const {id} = queue.items.find(item => item.userId === member.id);
  await moderator.request('POST', `/moderation/verifications/${id}/decision`, {
    isApproved: true,
  });
};

const createVerifiedMember = async (moderator: Member, displayName: string) => {
  const member = await createMemberWithPhoto(displayName);
  await member.request('PUT', '/me/verification/pose');
  await member.request('POST', '/me/verification/selfie', {
    mediaKey: await member.uploadImage('portrait-01'),
  });
  await approveSelfie(moderator, member);
  return member;
};

test('an approved selfie gives rank 1', async ({page}) => {
  const moderator = await createModerator('Noor');
  const alice = await createMemberWithPhoto('Alice');
  await openApp(page, alice, '/me/verification');
  await getButton(page, 'Verify with a selfie').click();
  await getButton(page, 'Take selfie').click();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Use photo').click();
  await getButton(page, 'Send for review').click();
  await expect(page.getByText("We'll let you know")).toBeVisible();

  await approveSelfie(moderator, alice);

  await page.goto('/me');
  await expect(page.getByText('0 of 3 vouches')).toBeVisible();
});

test('a third vouch gives rank 2', async ({page}) => {
  const moderator = await createModerator('Noor');
  const [alice, bob, ...earlierVouchers] = await Promise.all(
    ['Alice', 'Bob', 'Carol', 'Dan'].map(name =>
      createVerifiedMember(moderator, name),
    ),
  );
  for (const voucher of earlierVouchers) {
    await createFriendship(voucher, alice);
    await voucher.request('PUT', `/users/${alice.id}/vouch`);
  }
  await createFriendship(bob, alice);
  await openApp(page, bob, `/users/${alice.id}`);

  await getButton(page, 'Vouch').click();
  await page.getByRole('dialog').getByText('Vouch', {exact: true}).click();

  await expect(page.getByText('Photo verified and vouched for')).toBeVisible();
});
