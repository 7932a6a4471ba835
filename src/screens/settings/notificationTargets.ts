import {CommonActions} from '@react-navigation/native';
import type {InboxItem} from '../../api/schema';
import type {RootParams} from '../../navigation/types';

const openRoute = <Name extends keyof RootParams>(
  name: Name,
  params?: RootParams[Name],
) => CommonActions.navigate(name, params);

/** Returns the navigation action that opens what a notification is about. */
export const getTargetAction = ({kind, targetId}: InboxItem) => {
  switch (kind) {
    case 'friend_request':
    case 'friend_accepted':
    case 'new_follower':
      return openRoute('Profile', {userId: targetId});
    case 'message':
      return openRoute('Thread', {conversationId: targetId});
    case 'post_liked':
    case 'post_commented':
    case 'event_post':
      return openRoute('Post', {postId: targetId});
    case 'event_changed':
    case 'event_cancelled':
    case 'event_reminder':
    case 'waitlist_promoted':
      return openRoute('Event', {eventId: targetId});
    case 'club_join_requested':
      return openRoute('ClubMembers', {clubId: targetId, pane: 'requests'});
    case 'club_join_approved':
    case 'club_role_changed':
      return openRoute('Club', {clubId: targetId});
    case 'venue_listed':
      return openRoute('Venue', {venueId: targetId});
    case 'vouch_received':
    case 'verification_approved':
    case 'verification_rejected':
      return openRoute('Verification');
    case 'moderation_notice':
    case 'appeal_decided':
      return openRoute('Standing');
    case 'report_actioned':
    case 'report_dismissed':
      return openRoute('Standing', {pane: 'reports'});
  }
};
