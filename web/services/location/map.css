.map {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's z-indexes from covering the app's controls. */
  isolation: isolate;
}

.map .leaflet-container {
  z-index: 0;
  height: 100%;
  background: var(--map-land);
  font-family: PlusJakartaSans-Medium, sans-serif;
}

.map .leaflet-container:has(.map-country) {
  background: color-mix(in srgb, var(--map-water) 18%, var(--map-surface));
}

.map .leaflet-outline-pane {
  z-index: 100;
}

.map-dark .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) brightness(0.9);
}

.map-country {
  fill: var(--map-land);
  fill-opacity: 1;
  stroke: var(--map-text-muted);
  stroke-opacity: 0.35;
  stroke-width: 1;
}

.map .leaflet-overlay-pane svg {
  filter: blur(12px);
}

.map-urban-area {
  fill: var(--map-text-muted);
  fill-opacity: 0.08;
  stroke: none;
}

.map-label span {
  position: absolute;
  transform: translate(-50%, -50%);
  color: var(--map-text-muted);
  font-size: 11px;
  white-space: nowrap;
}

.map-label.major span {
  color: var(--map-text);
  font-family: PlusJakartaSans-Bold, sans-serif;
  font-size: 13px;
}

.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  cursor: inherit;
}

/* Leaflet raises every svg, which would cover a pin's icon. */
.map .map-marker svg {
  z-index: auto;
}

.map-marker-center {
  transform: translate(-50%, -50%);
}

.map-marker-bottom {
  transform: translate(-50%, -100%);
}

.map-zoom {
  position: absolute;
  right: 12px;
  bottom: 28px;
  display: grid;
  gap: 8px;
}

.map .leaflet-container .leaflet-control-attribution,
.map .leaflet-container .leaflet-control-scale-line {
  background: var(--map-land);
  color: var(--map-text-muted);
  font-size: 10px;
  text-shadow: none;
}

.map .leaflet-container .leaflet-control-attribution {
  padding-right: 10px;
  border-top-left-radius: 6px;
}

.map .leaflet-container .leaflet-control-scale-line {
  border-width: 0 0 1px;
  border-color: var(--map-text-muted);
}
