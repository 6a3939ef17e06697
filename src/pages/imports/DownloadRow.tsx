import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/buttons';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { exportFormatSchema, type ExportFormat } from '../../domain/exports';
import type { ImportKind } from '../../domain/imports';
import { useAction } from '../../hooks/useAction';
import { useDownloadFile } from '../../hooks/useDownloadFile';

interface DownloadRowProps {
  kind: ImportKind;
  content: 'template' | 'problems';
  getPath(format: ExportFormat): string;
}

/** A card with one download button for each file format. */
export function DownloadRow({ kind, content, getPath }: DownloadRowProps): ReactNode {
  const { t } = useTranslation('imports');
  const downloadFile = useDownloadFile();
  const download = useAction((format: ExportFormat) =>
    downloadFile(getPath(format), `${kind}_${content}.${format}`),
  );
  return (
    <Row
      card
      leading={<IconWell icon={DocumentDownload} />}
      title={t(`download.${content}.title`)}
      body={t(`download.${content}.body`)}
    >
      <View style={styles.buttons}>
        {exportFormatSchema.options.map((format) => (
          <LinkButton
            key={format}
            pill
            label={t(`download.${format}`)}
            aria-label={t(`download.${content}.action`, { format: t(`download.${format}`) })}
            disabled={download.busy}
            onPress={() => download.run(format)}
          />
        ))}
        {download.busy && <Spinner size={20} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    marginBottom: -4,
  },
});
