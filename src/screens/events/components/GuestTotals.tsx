import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {useHasLargeText} from '../../../theme/fontScale';
import {CapacityBar} from './CapacityBar';

export const GuestTotals = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation('events');
  const styles = useStyles();
  const navigation = useNavigation();
  const isStacked = useHasLargeText();
  const {capacity, goingCount} = event;
  const totals = [
    ['going', goingCount],
    ['waitlisted', event.waitlistCount],
    ['interested', event.interestedCount],
  ] as const;

  return (
    <Column gap="md">
      <Column gap="sm" style={!isStacked && styles.row}>
        {totals.map(([pane, count]) => (
          <Touchable
            key={pane}
            onPress={() =>
              navigation.navigate('EventGuests', {eventId: event.id, pane})
            }
            style={[
              styles.tile,
              isStacked ? styles.stackedTile : styles.rowTile,
            ]}>
            <Text variant="display">{count}</Text>
            <Text
              variant="caption"
              weight="semibold"
              color="textMuted"
              align="center">
              {t(`guests.panes.${pane}`)}
            </Text>
          </Touchable>
        ))}
      </Column>
      {capacity !== null && (
        <Column gap="xs">
          <CapacityBar fraction={goingCount / capacity} />
          <Text variant="caption" color="textMuted">
            {t('management.placesTaken', {goingCount, capacity})}
          </Text>
        </Column>
      )}
    </Column>
  );
};

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row'},
  rowTile: {flex: 1},
  stackedTile: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
}));
