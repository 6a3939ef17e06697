import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointPicker } from '../../components/map/PointPicker';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import type { Point } from '../../domain/geo';
import { useLocal } from '../../hooks/useLocal';
import { readAnyCustomerPin } from '../../services/customers/nearby';

interface PinPickerSheetProps {
  pin: Point | null;
  position: Point | null;
  onSelect(point: Point): void;
  onClose(): void;
}

export function PinPickerSheet({
  pin,
  position,
  onSelect,
  onClose,
}: PinPickerSheetProps): ReactNode {
  const { t } = useTranslation('customers');
  const teamAreaPoint = useLocal(readAnyCustomerPin) ?? null;
  return (
    <Sheet list title={t('pin.pickerTitle')} onClose={onClose}>
      <ThemedText type="detail" color="secondary">
        {t('pin.pickerHint')}
      </ThemedText>
      <PointPicker
        initialPoint={pin ?? position ?? teamAreaPoint}
        position={position}
        onConfirm={(point) => {
          onClose();
          onSelect(point);
        }}
      />
    </Sheet>
  );
}
