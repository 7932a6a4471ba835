import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {EventDetail} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {Column, Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';

export const GuestTotals = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation('events');
  const styles = useStyles();
  const navigation = useNavigation();
  const {capacity, goingCount} = event;
  const totals = [
    ['going', goingCount],
    ['waitlisted', event.waitlistCount],
    ['interested', event.interestedCount],
  ] as const;

  return (
    <Column gap="md">
      <Row gap="sm" style={styles.tiles}>
        {totals.map(([pane, count]) => (
          <Touchable
            key={pane}
            onPress={() =>
              navigation.navigate('EventGuests', {eventId: event.id, pane})
            }
            style={styles.tile}>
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
      </Row>
      {capacity !== null && (
        <Column gap="xs">
          <View style={styles.track}>
            <View style={[styles.taken, {flex: goingCount / capacity}]} />
          </View>
          <Text variant="caption" color="textMuted">
            {t('management.placesTaken', {goingCount, capacity})}
          </Text>
        </Column>
      )}
    </Column>
  );
};

const useStyles = createStyles(({colors}) => ({
  tiles: {alignItems: 'stretch'},
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  taken: {borderRadius: radii.pill, backgroundColor: colors.brand},
}));
