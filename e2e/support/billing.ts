import {randomUUID} from 'node:crypto';
import type {Member} from './members';

/** Sends a receipt that the dev server's store accepts. */
export const purchaseMembership = (member: Member) =>
  member.request('POST', '/billing/receipts', {
    receipt: JSON.stringify({
      subscriptionId: randomUUID(),
      kind: 'monthly',
      occurredAt: new Date(),
    }),
  });
