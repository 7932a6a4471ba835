import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReportReason, TargetType} from '../../api/schema';
import type {IconComponent} from '../../components/Icon';

export const TARGET_ICONS: Record<TargetType, IconComponent> = {
  post: Newspaper,
  comment: MessageSquareText,
  message: MessageCircle,
  event: CalendarDays,
  club: UsersRound,
  user: UserRound,
  venue: MapPin,
  gallery: Image,
};

export const REASON_ICONS: Record<ReportReason, IconComponent> = {
  explicit: EyeOff,
  harassment: MessageSquareWarning,
  underage: ShieldAlert,
  spam: Megaphone,
  other: CircleEllipsis,
};
