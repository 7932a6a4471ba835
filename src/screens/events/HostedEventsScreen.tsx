import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventFilters} from '../../api/events';
import {Button} from '../../components/buttons/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {TopTabs} from '../../components/layout/TopTabs';
import type {ScreenProps} from '../../navigation/types';
import {EventRowList} from './components/EventRowList';

const PANE_FILTERS = {
  upcoming: {scope: 'managed'},
  drafts: {scope: 'drafts'},
  past: {scope: 'managed', isPast: true},
} satisfies Record<string, EventFilters>;

type Pane = keyof typeof PANE_FILTERS;
const PANES = Object.keys(PANE_FILTERS) as Pane[];

const HostedEventsScreen = ({navigation}: ScreenProps<'HostedEvents'>) => {
  const {t} = useTranslation('events');
  const [pane, setPane] = useState<Pane>('upcoming');
  return (
    <Screen
      layout="fixed"
      title={t('hosting.title')}
      footer={
        <Button
          label={t('create')}
          onPress={() => navigation.navigate('EventForm')}
        />
      }>
      <TopTabs
        options={PANES.map(value => ({value, label: t(`panes.${value}`)}))}
        value={pane}
        onChange={setPane}
      />
      <EventRowList
        key={pane}
        filters={PANE_FILTERS[pane]}
        emptyState={
          <EmptyState
            illustration="events"
            title={t('hosting.emptyTitle')}
            body={t(`hosting.emptyBody.${pane}`)}
          />
        }
      />
    </Screen>
  );
};

export default HostedEventsScreen;
