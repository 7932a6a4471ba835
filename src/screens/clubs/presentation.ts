import type {ClubSummary} from '../../api/schema';
import {i18n} from '../../i18n';
import {formatDistance, joinDetails} from '../../utils/format';

const t = i18n.getFixedT(null, 'clubs');

export const describeClub = (club: ClubSummary): string =>
  joinDetails(
    club.city ?? t('scopes.international'),
    typeof club.distanceKm === 'number' && formatDistance(club.distanceKm),
    t('memberCount', {count: club.memberCount}),
  );

/** Returns the viewer's standing in the club, or null for an outsider. */
export const describeViewerStatus = (club: ClubSummary): string | null => {
  if (club.state !== 'active') {
    return t(`states.${club.state}`);
  }
  if (club.viewerRole) {
    return t(`roles.${club.viewerRole}`);
  }
  return club.viewerStatus === 'requested' ? t('requested') : null;
};
