import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getProblemRowsPath } from '../../api/importCalls';
import { RowSlice } from '../../components/Card';
import { PageList } from '../../components/Page';
import { ThemedText } from '../../components/ThemedText';
import type { ImportKind, ImportPreviewRow, ImportRowMessage } from '../../domain/imports';
import { space } from '../../theme/tokens';
import { DownloadRow } from './DownloadRow';
import { NoticeBanner } from './NoticeBanner';
import { OutcomeTabs, type RowOutcome } from './OutcomeTabs';
import { MessageRow, RecordRow, TruncationNote } from './reportRows';
import type { CompletedRun } from './useImportWizard';

/** The first of these that has rows is selected initially. */
const OUTCOMES_BY_PRIORITY = ['problems', 'updated', 'created'] as const;

interface RunReportProps {
  kind: ImportKind;
  run: CompletedRun;
  /** Rendered above the row counts. */
  children: ReactNode;
}

/** The rows of a preview or of a finished import, by outcome. */
export function RunReport({ kind, run: { runId, result }, children }: RunReportProps): ReactNode {
  const { t } = useTranslation('imports');
  const { created, updated, unchanged, problems, preview } = result;
  const rowCounts = { created, updated, unchanged, problems: problems.length };
  const [outcome, setOutcome] = useState<RowOutcome>(
    OUTCOMES_BY_PRIORITY.find((candidate) => rowCounts[candidate] > 0) ?? 'unchanged',
  );
  const rows = outcome === 'problems' ? problems : preview[outcome];

  return (
    <PageList<ImportPreviewRow | ImportRowMessage>
      data={rows}
      keyExtractor={({ row }) => String(row)}
      renderItem={({ item, index }) => (
        <RowSlice first={index === 0} last={index === rows.length - 1}>
          {'message' in item ? <MessageRow {...item} /> : <RecordRow {...item} />}
        </RowSlice>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <NoticeBanner result={result} />
          <OutcomeTabs rowCounts={rowCounts} value={outcome} onChange={setOutcome} />
          {outcome === 'problems' && problems.length > 0 && (
            <DownloadRow
              kind={kind}
              content="problems"
              getPath={(format) => getProblemRowsPath(runId, format)}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <ThemedText color="secondary" centered style={styles.empty}>
          {t(`outcomes.${outcome}.empty`)}
        </ThemedText>
      }
      ListFooterComponent={
        <TruncationNote shownCount={rows.length} totalCount={rowCounts[outcome]} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.cards, paddingBottom: space.cards },
  empty: { paddingVertical: space.sections },
});
