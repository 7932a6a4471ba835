import {useTranslation} from 'react-i18next';
import {showErrorToast, showToast} from '../components/feedback/toast';
import {useServices} from '../services/context';

/** Shares a link to a route's path. The link shows nothing without an account. */
export const useShareLink = (): ((path: string) => void) => {
  const {t} = useTranslation();
  const {config, platform} = useServices();
  return path => {
    platform.device.shareLink(config.webUrl + path).then(outcome => {
      if (outcome === 'copied') {
        showToast(t('linkCopied'));
      }
    }, showErrorToast);
  };
};
