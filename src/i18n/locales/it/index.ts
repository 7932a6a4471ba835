import auth from './auth.json';
import calendar from './calendar.json';
import chats from './chats.json';
import clubs from './clubs.json';
import common from './common.json';
import moderationConsole from './console.json';
import discover from './discover.json';
import events from './events.json';
import feed from './feed.json';
import kinks from './kinks.json';
import legal from './legal.json';
import location from './location.json';
import media from './media.json';
import membership from './membership.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import profile from './profile.json';
import settings from './settings.json';
import trips from './trips.json';
import venues from './venues.json';

export {it as dateLocale} from 'date-fns/locale/it';

export const resources = {
  auth,
  calendar,
  chats,
  clubs,
  common,
  console: moderationConsole,
  discover,
  events,
  feed,
  kinks,
  legal,
  location,
  media,
  membership,
  moderation,
  notifications,
  profile,
  settings,
  trips,
  venues,
};
