import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEvents} from '../../../api/events';
import type {ClubDetail, EventSummary} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {PagedSection} from '../../../components/layout/PagedSection';
import {Section} from '../../../components/layout/Section';
import {Column} from '../../../components/layout/Stack';
import {spacing} from '../../../theme';
import {EventCard} from '../../events/components/EventCard';
import {isClubAdmin} from '../permissions';

const renderCards = (events: EventSummary[]) => (
  <Column gap="md">
    {events.map(event => (
      <EventCard key={event.id} event={event} />
    ))}
  </Column>
);

export const ClubEvents = ({club}: {club: ClubDetail}) => {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  const upcomingQuery = useEvents({clubId: club.id});
  const pastQuery = useEvents({clubId: club.id, isPast: true});
  return (
    <Column gap="lg" style={styles.pane}>
      {isClubAdmin(club) && club.state === 'active' && (
        <Button
          variant="tinted"
          icon={CalendarPlus}
          label={t('events.create')}
          onPress={() => navigation.navigate('EventForm', {clubId: club.id})}
        />
      )}
      <View>
        <PagedSection
          query={upcomingQuery}
          emptyState={
            <EmptyState
              illustration="events"
              title={t('events.emptyTitle')}
              body={t('events.emptyBody')}
            />
          }>
          {renderCards}
        </PagedSection>
      </View>
      {pastQuery.data?.length ? (
        <Section title={t('events.past')}>
          <PagedSection query={pastQuery} emptyState={null}>
            {renderCards}
          </PagedSection>
        </Section>
      ) : null}
    </Column>
  );
};

const styles = StyleSheet.create({pane: {padding: spacing.lg}});
