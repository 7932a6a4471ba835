import {listRoleActions} from './permissions';

test.each([
  ['owner', 'member', ['promote', 'transfer', 'remove', 'ban']],
  ['owner', 'admin', ['demote', 'transfer', 'remove', 'ban']],
  ['owner', 'owner', []],
  ['admin', 'member', ['remove', 'ban']],
  ['admin', 'admin', []],
  ['member', 'member', []],
  [null, 'member', []],
] as const)(
  'viewer role %s on role %s has actions %j',
  (viewer, member, expected) => {
    expect(listRoleActions(viewer, member)).toEqual(expected);
  },
);
