import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EventDetail} from '../../../api/schema';
import {Notice} from '../../../components/feedback/Notice';
import {Section} from '../../../components/layout/Section';
import {spacing} from '../../../theme';
import {PostSection} from '../../feed/components/PostSection';
import {isEventOpen} from '../eventText';

export const EventPosts = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const isAttending = event.rsvpStatus !== null && event.rsvpStatus !== 'not';
  const isInAudience = isAttending || event.canManage;
  const writeAction = {
    label: t('detail.writePost'),
    onPress: () => navigation.navigate('Composer', {eventId: event.id}),
  };

  const canJoinAudience = isEventOpen(event) && !event.isBanned;
  if (!isInAudience && !canJoinAudience) {
    return null;
  }

  return (
    <>
      <View style={styles.heading}>
        <Section
          variant="heading"
          title={t('detail.posts')}
          action={isInAudience ? writeAction : undefined}>
          {!isInAudience && (
            <View style={styles.notice}>
              <Notice icon={Lock} body={t('detail.postsLocked')} />
            </View>
          )}
        </Section>
      </View>
      {isInAudience && <PostSection source={{type: 'event', id: event.id}} />}
    </>
  );
};

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.lg},
  notice: {marginBottom: spacing.lg},
});
