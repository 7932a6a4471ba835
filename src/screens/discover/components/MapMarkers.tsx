import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {View} from 'react-native';
import type {EventType, VenueKind} from '../../../api/schema';
import {CountBadge} from '../../../components/feedback/CountBadge';
import {Icon} from '../../../components/Icon';
import {MAP_SHADOW} from '../../../components/map/MapButton';
import {MapPin} from '../../../components/map/MapPin';
import {Text} from '../../../components/Text';
import {createStyles, radii, sizes} from '../../../theme';
import {VENUE_ICONS} from '../venueKinds';

const MAX_SHOWN_COUNT = 999;

export const ClusterMarker = ({count}: {count: number}) => {
  const styles = useStyles();
  const size = 34 + 10 * Math.log10(Math.min(count, MAX_SHOWN_COUNT));
  return (
    <View style={styles.cluster}>
      <View style={styles.halo} />
      <View
        style={[styles.disc, styles.countDisc, {width: size, height: size}]}>
        <Text
          variant="caption"
          weight="bold"
          color="onAccent"
          allowFontScaling={false}>
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </Text>
      </View>
    </View>
  );
};

export const OriginMarker = () => {
  const styles = useStyles();
  return <View style={styles.origin} />;
};

export const EventMarker = ({
  type,
  count,
}: {
  type: EventType;
  count: number;
}) => {
  const styles = useStyles();
  return (
    <View>
      <MapPin icon={CalendarDays} color={type} />
      {count > 1 && <CountBadge count={count} style={styles.badge} />}
    </View>
  );
};

export const VenueMarker = ({kind}: {kind: VenueKind}) => {
  const styles = useStyles();
  return (
    <View style={styles.venue}>
      <View style={[styles.disc, styles.venueDisc]}>
        <Icon icon={VENUE_ICONS[kind]} size={14} color="surface" />
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  cluster: {padding: 5},
  halo: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
    opacity: 0.22,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  countDisc: {
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  origin: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onMedia,
    backgroundColor: colors.social,
    boxShadow: MAP_SHADOW,
  },
  badge: {position: 'absolute', top: 0, right: 0},
  venue: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  venueDisc: {
    width: 30,
    height: 30,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
