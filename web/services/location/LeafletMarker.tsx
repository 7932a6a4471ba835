import L from 'leaflet';
import {useEffect, useEffectEvent, useState} from 'react';
import {createPortal} from 'react-dom';
import type {MapMarker} from '../../../src/services/location';

const BACKGROUND_Z_INDEX_OFFSET = -1000;

interface LeafletMarkerProps {
  map: L.Map;
  marker: MapMarker;
}

/** Renders a marker's React content into an element that Leaflet positions. */
export const LeafletMarker = ({map, marker}: LeafletMarkerProps) => {
  const {lat, lng, label, anchor, content, onPress} = marker;
  const [element] = useState(() => document.createElement('div'));
  const notifyPress = useEffectEvent(() => onPress?.());
  const isPressable = onPress !== undefined;

  const [layer] = useState(() =>
    L.marker([lat, lng], {
      icon: L.divIcon({html: element, className: '', iconSize: [0, 0]}),
      keyboard: false,
      interactive: isPressable,
      zIndexOffset: isPressable ? 0 : BACKGROUND_Z_INDEX_OFFSET,
    }),
  );

  useEffect(() => {
    // Leaflet's click event, unlike the button's, does not follow a drag.
    layer.on('click', () => notifyPress()).addTo(map);
    return () => {
      layer.off('click').remove();
    };
  }, [map, layer]);

  // Moving the layer, unlike replacing it, keeps the keyboard focus on its button.
  useEffect(() => {
    layer.setLatLng([lat, lng]);
  }, [layer, lat, lng]);

  const className = `map-marker map-marker-${anchor}`;
  return createPortal(
    isPressable ? (
      <button type="button" aria-label={label} className={className}>
        {content}
      </button>
    ) : (
      <div role="img" aria-label={label} className={className}>
        {content}
      </div>
    ),
    element,
  );
};
