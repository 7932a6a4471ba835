import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Ticket from 'lucide-react-native/icons/ticket';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {NotificationKind} from '../../api/schema';
import type {IconComponent} from '../../components/Icon';

export const KIND_ICONS: Record<NotificationKind, IconComponent> = {
  friend_request: UserPlus,
  friend_accepted: UserCheck,
  new_follower: UserRound,
  vouch_received: ShieldCheck,
  message: MessageCircle,
  post_liked: Heart,
  post_commented: MessageSquareText,
  event_post: Megaphone,
  event_changed: CalendarClock,
  event_cancelled: CalendarX,
  event_reminder: AlarmClock,
  waitlist_promoted: Ticket,
  club_join_requested: UsersRound,
  club_join_approved: UsersRound,
  club_role_changed: UsersRound,
  venue_listed: MapPin,
  verification_approved: ShieldCheck,
  verification_rejected: ShieldX,
  moderation_notice: Gavel,
  appeal_decided: Scale,
  report_actioned: Flag,
  report_dismissed: Flag,
};
