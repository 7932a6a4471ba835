import {useNavigation} from '@react-navigation/native';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {FeedFilter} from '../../api/schema';
import {IconButton} from '../../components/buttons/IconButton';
import {Screen} from '../../components/layout/Screen';
import {TopTabs} from '../../components/layout/TopTabs';
import {Logo} from '../../components/Logo';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {NotificationBell} from '../settings/components/NotificationBell';
import {FeedList} from './components/FeedList';
import {MomentsRail} from './components/MomentsRail';

const FILTERS: FeedFilter[] = ['all', 'friends'];

const FeedScreen = () => {
  const {t} = useTranslation(['feed', 'common']);
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [filter, setFilter] = useState<FeedFilter>('all');

  const header = useMemo(
    () => (
      <>
        <MomentsRail />
        <TopTabs
          options={FILTERS.map(value => ({
            value,
            label: t(`filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </>
    ),
    [filter, t],
  );

  return (
    <Screen
      variant="tab"
      layout="fixed"
      // A wide window already shows the logo in its side rail.
      title={isWide ? t('common:tabs.feed') : <Logo />}
      actions={
        <>
          <IconButton
            icon={SquarePlus}
            label={t('composer.title')}
            onPress={() => navigation.navigate('Composer')}
          />
          <NotificationBell />
        </>
      }>
      <FeedList filter={filter} header={header} />
    </Screen>
  );
};

export default FeedScreen;
