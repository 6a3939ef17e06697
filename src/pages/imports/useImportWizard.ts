import { useState } from 'react';
import type { UploadFile } from '../../api/fileCalls';
import type {
  DecimalMark,
  ImportColumns,
  ImportField,
  ImportInspection,
  ImportKind,
  ImportResult,
} from '../../domain/imports';
import { LIMITS } from '../../domain/limits';
import { useBook, usePlatform } from '../../hooks/contexts';
import { runImport } from '../../services/imports/runImport';
import { useImportRequest, type ImportRequest } from './useImportRequest';

export const IMPORT_STEPS = ['file', 'columns', 'preview', 'import'] as const;
export type ImportStep = (typeof IMPORT_STEPS)[number];

/** Android's file providers and Windows report CSV files under several types. */
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** The picked file, and the user's choices on how to read it. */
export interface ImportDraft {
  file: UploadFile;
  inspection: ImportInspection;
  columns: ImportColumns;
  decimalMark?: DecimalMark;
}

export interface CompletedRun {
  runId: string;
  result: ImportResult;
}

/** `run` is undefined until the step's request has succeeded. */
type WizardState =
  | { step: 'file'; draft?: ImportDraft; run?: undefined }
  | { step: Exclude<ImportStep, 'file'>; draft: ImportDraft; run?: CompletedRun };

export interface ImportWizard {
  kind: ImportKind;
  state: WizardState;
  request: ImportRequest;
  isFinished: boolean;
  pickFile(): void;
  setColumn(field: ImportField, headers: string[]): void;
  loadPreview(draft: ImportDraft): void;
  startImport(draft: ImportDraft): void;
  /** Keeps the draft. The preview is requested again, because the stored records may have changed. */
  goToStep(step: ImportStep): void;
  restart(): void;
}

export function useImportWizard(kind: ImportKind): ImportWizard {
  const book = useBook();
  const { files, haptic } = usePlatform();
  const [state, setState] = useState<WizardState>({ step: 'file' });
  const request = useImportRequest();

  const pickFile = (): Promise<void> =>
    request.start(async ({ signal, onUploadProgress }) => {
      const file = await files.pickFile({ mimeTypes: MIME_TYPES, maxBytes: LIMITS.importBytes });
      if (!file) return;
      setState({ step: 'file' });
      onUploadProgress(0);
      const inspection = await book.backend.inspectImportFile({
        kind,
        file,
        signal,
        onUploadProgress,
      });
      setState({ step: 'columns', draft: { file, inspection, columns: inspection.columns } });
    });

  const runStep = (step: 'preview' | 'import', draft: ImportDraft): Promise<void> =>
    request.start(async ({ signal, onUploadProgress, onRunProgress }) => {
      const { file, columns, decimalMark } = draft;
      const options = { columns, decimalMark, dryRun: step === 'preview', runId: book.newId() };
      setState({ step, draft });
      onUploadProgress(0);
      const upload = { kind, file, signal, onUploadProgress };
      const result = await runImport(book, upload, options, onRunProgress);
      if (signal.aborted) return;
      setState({ step, draft, run: { runId: options.runId, result } });
      if (options.dryRun) return;
      haptic('success');
      void book.sync.run();
    });

  function setColumn(field: ImportField, headers: string[]): void {
    const { draft } = state;
    if (!draft) return;
    const columns = { ...draft.columns, [field]: headers };
    // `decimalMark` was chosen for the previous price column.
    const decimalMark = field === 'unitPrice' ? undefined : draft.decimalMark;
    setState({ step: 'columns', draft: { ...draft, columns, decimalMark } });
  }

  function goToStep(step: ImportStep): void {
    const { draft } = state;
    request.cancel();
    if (!draft) return;
    if (step === 'preview') void runStep(step, draft);
    else setState({ step, draft });
  }

  return {
    kind,
    state,
    request,
    isFinished: state.step === 'import' && state.run !== undefined,
    pickFile,
    setColumn,
    loadPreview: (draft) => runStep('preview', draft),
    startImport: (draft) => runStep('import', draft),
    goToStep,
    restart: () => setState({ step: 'file' }),
  };
}
