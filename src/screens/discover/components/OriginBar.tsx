import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/buttons/Chip';
import {ChipBar} from '../../../components/layout/ChipGroup';
import {PositionNotice} from '../../../components/location/PositionNotice';
import type {SearchOrigin} from '../../../components/location/useSearchOrigin';
import {spacing} from '../../../theme';
import {formatDistance, joinDetails} from '../../../utils/format';

export interface OriginProps {
  origin: SearchOrigin;
  onOpenOrigin: () => void;
}

interface OriginBarProps extends OriginProps {
  radiusKm?: number | null;
  /** Further chips. */
  children: ReactNode;
}

/** A pane's chips, led by the search origin, and the reason for a fallback. */
export const OriginBar = ({
  origin,
  onOpenOrigin,
  radiusKm,
  children,
}: OriginBarProps) => (
  <>
    <ChipBar>
      <Chip
        isSelected
        icon={MapPin}
        label={joinDetails(
          origin.city,
          radiusKm ? formatDistance(radiusKm) : null,
        )}
        onPress={onOpenOrigin}
      />
      {children}
    </ChipBar>
    {origin.failure && (
      <View style={styles.notice}>
        <PositionNotice failure={origin.failure} fallbackCity={origin.city} />
      </View>
    )}
  </>
);

const styles = StyleSheet.create({
  notice: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
