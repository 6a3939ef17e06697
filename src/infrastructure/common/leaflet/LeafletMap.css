/* Inter is loaded in the browser build. A WebView uses the system's sans-serif font. */
.map-root,
.map-root .leaflet-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: var(--map-land);
}

.map-pin,
.map-pin-halo,
.map-pin-disc {
  border-radius: 50%;
}

.map-pin-halo,
.map-pin-disc {
  display: flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  height: 100%;
  font-family: Inter_700Bold, sans-serif;
  font-weight: 700;
  font-synthesis: none;
  white-space: nowrap;
  pointer-events: none;
}

.map-attribution,
.map-root .leaflet-control-scale-line {
  color: var(--map-label);
  background: var(--map-caption-background);
  font:
    10px/14px Inter_500Medium,
    sans-serif;
  text-shadow: none;
}

.map-root .leaflet-control-scale-line {
  padding: 0 4px;
  border-width: 1px;
  border-color: var(--map-label);
}

.map-root .leaflet-left .leaflet-control-scale {
  margin-left: 14px;
}

.map-attribution {
  position: absolute;
  right: 14px;
  bottom: 5px;
  max-width: calc(100% - 120px);
  padding: 0 6px;
  border-radius: 7px;
  pointer-events: none;
}
