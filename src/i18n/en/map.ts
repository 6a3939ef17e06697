export const map = {
  name: 'Map',
  position: 'Your position',
  cluster: 'Group of {{count, number}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
} as const;
