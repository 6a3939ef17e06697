import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { joinWithDots } from '../../i18n/formats';
import type { ImportDraft } from './useImportWizard';

interface FileSummaryProps {
  draft: ImportDraft;
  onPress?: () => void;
}

export function FileSummary({ draft: { file, inspection }, onPress }: FileSummaryProps): ReactNode {
  const { t } = useTranslation('imports');
  const { rowCount, sheetName, headerRow } = inspection;
  return (
    <Row
      card
      lines={2}
      leading={<IconWell icon={DocumentText} />}
      title={file.name}
      body={joinWithDots(
        t('file.rowCount', { count: rowCount }),
        sheetName && t('file.sheet', { name: sheetName }),
        t('file.headerRow', { row: headerRow }),
      )}
      onPress={onPress}
    />
  );
}
