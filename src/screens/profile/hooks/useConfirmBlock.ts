import {useTranslation} from 'react-i18next';
import {useBlockUser} from '../../../api/relationships';
import type {UserSummary} from '../../../api/schema';
import {confirmAction} from '../../../components/feedback/confirm';
import {showToast} from '../../../components/feedback/toast';

type BlockTarget = Pick<UserSummary, 'id' | 'displayName'>;

/** Returns a function that asks, blocks and resolves to whether the block was made. */
export const useConfirmBlock = () => {
  const {t} = useTranslation('profile');
  const {mutateAsync: blockUser} = useBlockUser();

  return async ({id, displayName: name}: BlockTarget): Promise<boolean> => {
    const isConfirmed = await confirmAction({
      title: t('block.title', {name}),
      body: t('block.body'),
      confirmLabel: t('block.action'),
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await blockUser(id);
    } catch {
      // The mutation cache has shown the error.
      return false;
    }
    showToast(t('block.done', {name}));
    return true;
  };
};
