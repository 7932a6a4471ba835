import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Archive from 'lucide-react-native/icons/archive';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Globe from 'lucide-react-native/icons/globe';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import IdCard from 'lucide-react-native/icons/id-card';
import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';

/** Each page's sections in order, by the key of their text in the `legal` namespace. */
export const LEGAL_PAGES = {
  rules: [
    ['rules.sections.adults', IdCard],
    ['rules.sections.explicit', Flame],
    ['rules.sections.consent', HeartHandshake],
    ['rules.sections.discretion', EyeOff],
    ['rules.sections.honesty', BadgeCheck],
    ['rules.sections.enforcement', Flag],
  ],
  terms: [
    ['terms.sections.account', UserRound],
    ['terms.sections.content', Image],
    ['terms.sections.membership', CreditCard],
    ['terms.sections.events', CalendarDays],
    ['terms.sections.ending', LogOut],
    ['terms.sections.liability', Scale],
  ],
  privacy: [
    ['privacy.sections.data', Database],
    ['privacy.sections.sensitive', Lock],
    ['privacy.sections.location', MapPin],
    ['privacy.sections.recipients', Eye],
    ['privacy.sections.retention', Archive],
    ['privacy.sections.rights', Scale],
    ['privacy.sections.credits', Globe],
  ],
  deletion: [
    ['deletion.sections.steps', Settings],
    ['deletion.sections.deleted', Trash],
    ['deletion.sections.kept', Archive],
    ['deletion.sections.subscription', CreditCard],
  ],
  contact: [],
} as const;
