import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/buttons';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { IMPORT_KINDS, type ImportKind } from '../../domain/imports';
import { SettingRow } from '../settings/rows';
import { useImportAction } from './useImportAction';

export function ImportSettingRow({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation('imports');
  const { label, ...action } = useImportAction(kind);
  return <SettingRow aria-label={label} title={label} body={t('description')} {...action} />;
}

/** Offers both imports in an empty team's setup checklist. */
export function ImportSetupRow(): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <Row title={t('setupPrompt')} leading={<IconWell icon={DocumentUpload} />}>
      <View style={styles.links}>
        {IMPORT_KINDS.map((kind) => (
          <ImportLink key={kind} kind={kind} />
        ))}
      </View>
    </Row>
  );
}

function ImportLink({ kind }: { kind: ImportKind }): ReactNode {
  const { label, onPress } = useImportAction(kind);
  return <LinkButton label={label} onPress={onPress} />;
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 18, marginVertical: -8 },
});
