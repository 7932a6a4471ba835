import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {NotificationCategory} from '../../api/schema';
import type {IconComponent} from '../../components/Icon';

export const CATEGORY_ICONS: Record<NotificationCategory, IconComponent> = {
  messages: MessageCircle,
  friends: UsersRound,
  posts: Heart,
  events: CalendarDays,
  clubs: Flag,
};
