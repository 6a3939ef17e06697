import { colors, sizes } from './tokens';

export const mapColors = {
  land: '#F1EFE9',
  park: '#E0EAD8',
  building: '#E8E4DB',
  water: '#CFE3F1',
  road: colors.card,
  label: colors.secondary,
  captionBackground: 'rgba(255, 255, 255, 0.8)',
  position: '#0284C7',
  positionHalo: 'rgba(2, 132, 199, 0.2)',
} as const;

export const mapStyle = {
  pin: { targetSize: sizes.touch, borderWidth: 2, borderColor: colors.card, fontSize: 12 },
  route: { color: colors.accent, width: 4 },
  trail: { color: colors.action, width: 2 },
  circle: { strokeColor: colors.accent, strokeWidth: 2, fillColor: 'rgba(234, 118, 0, 0.06)' },
} as const;
