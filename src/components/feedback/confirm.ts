interface Confirmation {
  title: string;
  body: string;
  confirmLabel: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

export interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

/**
 * The mounted dialog hosts, innermost last. iOS presents a modal only from
 * inside the topmost one, so every sheet has a host of its own.
 */
export const confirmHosts: ((confirmation: PendingConfirmation) => void)[] = [];

export const confirmAction = (confirmation: Confirmation): Promise<boolean> =>
  new Promise(resolve => confirmHosts.at(-1)?.({...confirmation, resolve}));
