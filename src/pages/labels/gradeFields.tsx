import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../components/chips';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { HapticPressable } from '../../components/HapticPressable';
import { GRADE_COLORS } from '../../domain/catalogue';
import type { GradeCode } from '../../domain/labels';
import { colors, radii, sizes } from '../../theme/tokens';

const COLOR_NAMES = Object.keys(GRADE_COLORS) as (keyof typeof GRADE_COLORS)[];

interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function GradeCodeField({
  codes,
  value,
  onChange,
  error,
}: FieldProps<GradeCode> & { codes: readonly GradeCode[]; error?: string }): ReactNode {
  const { t } = useTranslation('labels');
  return (
    <FieldFrame label={t('grades.code')} hint={t('grades.codeHint')} error={error}>
      <View role="radiogroup" aria-label={t('grades.code')} style={styles.codes}>
        {codes.map((code) => (
          <ChoiceChip
            key={code}
            onCard
            role="radio"
            label={code}
            selected={code === value}
            onPress={() => onChange(code)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function GradeColorField({ value, onChange }: FieldProps<string>): ReactNode {
  const { t } = useTranslation('labels');
  return (
    <FieldFrame label={t('grades.color')}>
      <View role="radiogroup" aria-label={t('grades.color')} style={styles.swatches}>
        {COLOR_NAMES.map((name) => {
          const color = GRADE_COLORS[name];
          return (
            <HapticPressable
              key={name}
              role="radio"
              aria-label={t(`colors.${name}`)}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={styles.touchTarget}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && <TickCircle variant="Bold" size={22} color={colors.onAction} />}
              </View>
            </HapticPressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  codes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  touchTarget: { width: sizes.touch, height: sizes.touch, padding: 3 },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.well },
});
