import {useTranslation} from 'react-i18next';
import {useClusterPeople} from '../../api/discover';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {useGoBack} from '../../hooks/useGoBack';
import type {ScreenProps} from '../../navigation/types';
import {PeopleGrid} from './components/PeopleGrid';
import {toClusterFilters, usePeopleFilters} from './filters';

const ClusterScreen = ({route}: ScreenProps<'Cluster'>) => {
  const {t} = useTranslation(['discover', 'common']);
  const goBack = useGoBack();
  const filters = toClusterFilters(usePeopleFilters().filters);
  const people = useClusterPeople(route.params.clusterId, filters);
  return (
    <Screen layout="fixed" title={t('map.clusterTitle')}>
      <PeopleGrid
        query={people}
        emptyState={
          <EmptyState
            illustration="people"
            title={t('empty.title')}
            body={t('empty.body')}
            action={{label: t('common:actions.back'), onPress: goBack}}
          />
        }
      />
    </Screen>
  );
};

export default ClusterScreen;
