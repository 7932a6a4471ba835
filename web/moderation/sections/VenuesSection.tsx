import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  ModeratedVenue,
  ReportReason,
  VenueState,
} from '../../../src/api/schema';
import {MapPreview} from '../../../src/components/map/MapPreview';
import {useSheet} from '../../../src/components/sheets/useSheet';
import {Text} from '../../../src/components/Text';
import {REPORT_REASONS} from '../../../src/const/reports';
import {useDebouncedValue} from '../../../src/hooks/useDebouncedValue';
import {i18n} from '../../../src/i18n';
import {LabelledText} from '../../../src/screens/moderation/components/LabelledText';
import {joinDetails} from '../../../src/utils/format';
import {useChangeVenueState, useModeratedVenues} from '../api';
import {DecisionBar} from '../components/DecisionBar';
import type {DecisionChoice} from '../components/DecisionForm';
import {DetailCard, DetailPane} from '../components/DetailPane';
import {KeyButton} from '../components/KeyButton';
import {ListFilter} from '../components/ListFilter';
import {ListSearch} from '../components/ListSearch';
import {Panes} from '../components/Panes';
import type {QueueRowContent} from '../components/QueueRow';
import {VenueEditSheet} from '../components/VenueEditSheet';

const VENUE_STATES: VenueState[] = ['suggested', 'listed', 'removed'];

const formatKindAndCity = (venue: ModeratedVenue): string =>
  joinDetails(i18n.t(`venues:kinds.${venue.kind}`), venue.city);

const getRowContent = (item: ModeratedVenue): QueueRowContent => ({
  icon: MapPin,
  title: item.name,
  excerpt: formatKindAndCity(item),
  createdAt: item.createdAt,
});

const VenuePane = ({item}: {item: ModeratedVenue}) => {
  const {t} = useTranslation(['console', 'venues', 'moderation']);
  const {mutate, isPending} = useChangeVenueState(item.id);
  const [editSheet, openEditSheet] = useSheet();
  const listing: DecisionChoice<ReportReason> = {
    label: t('venues.list'),
    keyName: 'a',
    tone: 'tinted',
    onSubmit: () => mutate({state: 'listed'}),
  };
  const removal: DecisionChoice<ReportReason> = {
    label: t('decision.remove'),
    keyName: 'r',
    tone: 'neutral',
    reasons: REPORT_REASONS.map(value => ({
      value,
      label: t(`moderation:reasons.${value}`),
    })),
    defaultReason: 'other',
    noteLabel: t('decision.memberNote'),
    onSubmit: ({reason, note}) => mutate({state: 'removed', reason, note}),
  };
  const choices = {
    suggested: [listing, removal],
    listed: [removal],
    removed: [listing],
  }[item.state];

  return (
    <DetailPane
      title={item.name}
      subtitle={formatKindAndCity(item)}
      footer={
        <DecisionBar choices={choices} isPending={isPending}>
          <KeyButton
            label={t('venues.edit')}
            keyName="e"
            onPress={openEditSheet}
          />
        </DecisionBar>
      }>
      <DetailCard title={t('venues:detail.about')}>
        {[item.description, item.address, item.openingHours, item.websiteUrl]
          .filter(Boolean)
          .map((detail, index) => (
            <Text key={index} selectable>
              {detail}
            </Text>
          ))}
        <LabelledText
          label={t('venues.suggester')}
          text={item.suggester?.displayName}
        />
        <MapPreview lat={item.lat} lng={item.lng} label={item.name} />
      </DetailCard>
      <VenueEditSheet venue={item} {...editSheet} />
    </DetailPane>
  );
};

export const VenuesSection = () => {
  const {t} = useTranslation('console');
  const [state, setState] = useState<VenueState>('suggested');
  const [query, setQuery] = useState('');
  return (
    <Panes
      query={useModeratedVenues(state, useDebouncedValue(query))}
      header={
        <>
          <ListSearch value={query} onChange={setQuery} />
          <ListFilter
            options={VENUE_STATES.map(value => ({
              value,
              label: t(`venues.states.${value}`),
            }))}
            value={state}
            onChange={setState}
          />
        </>
      }
      getRowContent={getRowContent}
      Detail={VenuePane}
    />
  );
};
