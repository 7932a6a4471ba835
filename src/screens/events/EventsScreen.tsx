import {useTranslation} from 'react-i18next';
import {RowsSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';

const EventsScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen variant="tab" layout="fixed" title={t('tabs.events')}>
      <RowsSkeleton />
    </Screen>
  );
};

export default EventsScreen;
