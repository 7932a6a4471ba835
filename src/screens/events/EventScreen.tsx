import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useEvent} from '../../api/events';
import {useMe} from '../../api/me';
import type {EventDetail} from '../../api/schema';
import {IconButton} from '../../components/buttons/IconButton';
import {CoverPanel} from '../../components/layout/CoverPanel';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {Column} from '../../components/layout/Stack';
import {useSheet} from '../../components/sheets/useSheet';
import {Text} from '../../components/Text';
import {useShareLink} from '../../hooks/useShareLink';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {CoverFallbackScreen} from './components/CoverFallbackScreen';
import {
  CoverScrollView,
  MAX_TITLE_FONT_SCALE,
} from './components/CoverScrollView';
import {EventCover} from './components/EventCover';
import {EventFacts} from './components/EventFacts';
import {EventHosts} from './components/EventHosts';
import {EventMenu} from './components/EventMenu';
import {EventNotice} from './components/EventNotice';
import {EventPosts} from './components/EventPosts';
import {EventTypeLabel} from './components/EventTypeLabel';
import {GuestsCard} from './components/GuestsCard';
import {LocationSection} from './components/LocationSection';
import {ManagerBar} from './components/ManagerBar';
import {RsvpBar} from './components/RsvpBar';
import {isEventOpen} from './eventText';
import {GalleryPreview} from './gallery/GalleryPreview';

const EventContent = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation('events');
  const isDraft = event.state === 'draft';
  return (
    <>
      <CoverPanel>
        <Column gap="xs">
          <EventTypeLabel event={event} />
          <Text
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.title}>
            {event.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('detail.hostedBy', {
              name: event.club?.name ?? event.organiser.displayName,
            })}
          </Text>
        </Column>
        <EventNotice event={event} />
        <EventFacts event={event} />
        {!isDraft && <GuestsCard event={event} />}
        <Column gap="xl" style={styles.sections}>
          {!isDraft && <GalleryPreview event={event} />}
          {event.description !== '' && (
            <Section variant="heading" title={t('detail.about')}>
              <Text selectable>{event.description}</Text>
            </Section>
          )}
          <LocationSection event={event} />
          <EventHosts event={event} />
        </Column>
      </CoverPanel>
      {!isDraft && event.state !== 'removed' && <EventPosts event={event} />}
    </>
  );
};

const EventScreen = ({route}: ScreenProps<'Event'>) => {
  const {t} = useTranslation();
  const me = useMe();
  const shareLink = useShareLink();
  const [menu, openMenu] = useSheet();
  const query = useEvent(route.params.eventId);
  const event = query.data;

  if (!event) {
    return <CoverFallbackScreen query={query} />;
  }

  const renderFooter = () => {
    if (event.organiser.id === me.id || event.state === 'draft') {
      return event.state !== 'removed' && <ManagerBar event={event} />;
    }
    return isEventOpen(event) && !event.isBanned && <RsvpBar event={event} />;
  };

  return (
    <Screen
      variant="overlay"
      layout="fixed"
      title={event.title}
      footer={renderFooter()}
      actions={
        <>
          {event.state === 'published' && (
            <IconButton
              variant="overlay"
              icon={Share}
              label={t('actions.share')}
              onPress={() => shareLink(`/events/${event.id}`)}
            />
          )}
          <IconButton
            variant="overlay"
            icon={Ellipsis}
            label={t('actions.more')}
            onPress={openMenu}
          />
        </>
      }>
      <CoverScrollView
        cover={<EventCover event={event} variant="display" />}
        queryDomains={['events', 'posts']}>
        <EventContent key={event.id} event={event} />
      </CoverScrollView>
      <EventMenu {...menu} event={event} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  title: {fontSize: 24, lineHeight: 30, letterSpacing: -0.4},
  sections: {marginTop: spacing.xs},
});

export default EventScreen;
