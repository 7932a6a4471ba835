import ShieldBan from 'lucide-react-native/icons/shield-ban';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../api/me';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {usePlatform} from '../../services/context';

/** The console's code comes from the browser entry, so phones never bundle it. */
const ConsoleScreen = () => {
  const {t} = useTranslation(['console', 'common']);
  const {isModerator} = useMe();
  const {ModerationConsole} = usePlatform();

  return isModerator && ModerationConsole ? (
    <ModerationConsole />
  ) : (
    <Screen>
      <EmptyState
        icon={ShieldBan}
        title={t('common:notFoundTitle')}
        body={t(
          isModerator ? 'browserOnly' : 'common:errors.moderator_required',
        )}
      />
    </Screen>
  );
};

export default ConsoleScreen;
