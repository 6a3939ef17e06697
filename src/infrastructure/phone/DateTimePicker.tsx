import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment-timezone';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../../services/platform';
import { colors } from '../../theme/tokens';
import { PickerSheet, type PickerInputProps } from '../common/PickerSheet';

type Mode = DateTimePickerProps['mode'];

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// The native pickers display a Date in the device's time zone, so both conversions use that zone.
const parseValue = (value: string, mode: Mode): Date => moment(value, VALUE_FORMATS[mode]).toDate();
const formatValue = (date: Date, mode: Mode): string => moment(date).format(VALUE_FORMATS[mode]);

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? (
    <AndroidDialog {...props} />
  ) : (
    <PickerSheet Input={IosInput} {...props} />
  );
}

function AndroidDialog({ mode, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const handleDismiss = useEffectEvent(onClose);
  const handleConfirm = useEffectEvent((date: Date) => {
    onClose();
    onChange(formatValue(date, mode));
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value, mode),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);
  return null;
}

function IosInput({ mode, title, value, onChange }: PickerInputProps): ReactNode {
  return (
    <NativePicker
      accessibilityLabel={title}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="light"
      accentColor={colors.accentText}
      value={parseValue(value, mode)}
      onValueChange={(_event, date) => onChange(formatValue(date, mode))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
