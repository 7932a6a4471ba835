import L from 'leaflet';

/** Decorative text that is centred on `position`, below the markers. */
export const createTextLayer = (
  text: string,
  position: L.LatLngExpression,
  className: string,
): L.Layer => {
  const html = document.createElement('span');
  html.textContent = text;
  html.ariaHidden = 'true';
  return L.marker(position, {
    icon: L.divIcon({
      html,
      className: `map-label ${className}`,
      iconSize: [0, 0],
    }),
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
};
