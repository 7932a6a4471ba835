.map {
  --map-land: color-mix(in srgb, var(--map-green) 11%, var(--map-surface));
  --map-urban: #f7f3ee;
  --map-grid: rgb(33 48 74 / 5%);

  position: absolute;
  inset: 0;
  /* Keeps Leaflet's z-indexes from covering the app's controls. */
  isolation: isolate;
}

.map-dark {
  --map-land: color-mix(in srgb, var(--map-green) 7%, var(--map-surface));
  --map-urban: #283146;
  --map-grid: rgb(255 255 255 / 3.5%);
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

.map .leaflet-urban-pane {
  z-index: 110;
}

.map .leaflet-grid-pane {
  z-index: 120;
}

.map .leaflet-grid-pane .leaflet-tile {
  background-image:
    linear-gradient(var(--map-grid) 1px, transparent 0),
    linear-gradient(90deg, var(--map-grid) 1px, transparent 0);
  background-size: 32px 32px;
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

.map-filters {
  position: absolute;
  width: 0;
  height: 0;
}

/* Merges the cities' areas into one shape with a soft contour. */
.map .leaflet-urban-pane svg {
  filter: url('#map-merge-shapes');
}

.map-urban-area {
  fill: var(--map-urban);
  fill-opacity: 1;
  stroke: none;
}

.map-ring {
  fill: none;
  stroke: var(--map-accent);
  stroke-opacity: 0.45;
  stroke-width: 1;
  stroke-dasharray: 3 5;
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

.map-label.distance span {
  padding: 0 7px;
  border-radius: 9px;
  background: var(--map-surface);
  color: var(--map-accent);
  font-family: PlusJakartaSans-SemiBold, sans-serif;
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

@keyframes map-marker-enter {
  from {
    opacity: 0;
    transform: scale(0.6);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .map-marker > * {
    animation: map-marker-enter 220ms ease-out;
  }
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
  background: var(--map-surface);
  color: var(--map-text-muted);
  font-size: 10px;
  text-shadow: none;
}

.map .leaflet-container .leaflet-control-attribution {
  padding-right: 10px;
  border-top-left-radius: 6px;
}

.map .leaflet-container .leaflet-control-scale-line {
  border-width: 0 0 2px;
  border-radius: 4px 4px 0 0;
  border-color: var(--map-text-muted);
}
