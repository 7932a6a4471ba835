import {useEffect, useEffectEvent} from 'react';
import {Pressable, View} from 'react-native';
import {createBounds} from '../../src/utils/geo';

/** Shows markers as buttons. Fire `viewportChange` on it to move the map. */
const MapView = ({label, region, markers = [], onViewportChange}) => {
  const reportViewport = useEffectEvent(({lat, lng}) =>
    onViewportChange?.({
      center: {lat, lng},
      bounds: createBounds({lat, lng}, 0.2, 0.2),
    }),
  );
  useEffect(() => {
    reportViewport(region);
  }, [region]);

  return (
    <View aria-label={label}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.label}
          onPress={marker.onPress}
        />
      ))}
    </View>
  );
};

export const createFakeLocation = () => ({
  MapView,
  getPermission: jest.fn(async () => 'undetermined'),
  requestPosition: jest.fn(async () => ({lat: 53.55123, lng: 9.99345})),
});
