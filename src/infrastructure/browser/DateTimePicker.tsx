import type { CSSProperties, ReactNode } from 'react';
import type { DateTimePickerProps } from '../../services/platform';
import { colors, radii, sizes, space } from '../../theme/tokens';
import { fonts } from '../../theme/typography';
import { PickerSheet, type PickerInputProps } from '../common/PickerSheet';

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return <PickerSheet Input={HtmlInput} {...props} />;
}

function HtmlInput({ mode, title, value, onChange }: PickerInputProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={title}
      required
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  height: sizes.field,
  paddingInline: space.inset,
  border: 'none',
  borderRadius: radii.card,
  outlineColor: colors.accent,
  outlineOffset: -2,
  backgroundColor: colors.field,
  color: colors.ink,
  fontFamily: fonts[400],
  fontSize: 16,
};
