import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { exportFormatSchema, type ExportFormat } from '../../domain/exports';
import { ChipField } from './ChipField';

export interface FileFormatProps {
  fileFormat: ExportFormat;
  onChangeFormat(fileFormat: ExportFormat): void;
}

export function FileFormatField({ fileFormat, onChangeFormat }: FileFormatProps): ReactNode {
  const { t } = useTranslation('exports');
  return (
    <ChipField
      label={t('format')}
      options={exportFormatSchema.options.map((option) => ({
        label: t(`formats.${option}`),
        selected: option === fileFormat,
        onPress: () => onChangeFormat(option),
      }))}
    />
  );
}
