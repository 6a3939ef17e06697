import type { AxiosRequestConfig } from 'axios';
import { MINUTE } from '../domain/clock';
import type { ExportFormat } from '../domain/exports';
import type {
  ImportInspection,
  ImportKind,
  ImportOptions,
  ImportResult,
  ImportRun,
} from '../domain/imports';
import type { UploadFile } from './fileCalls';

/** Enough for a file of the maximum size at 250 kbit/s. */
const UPLOAD_TIMEOUT_MS = 15 * MINUTE;

export interface ImportUpload {
  kind: ImportKind;
  file: UploadFile;
  signal: AbortSignal;
  /** `sentFraction` is from 0 to 1. */
  onUploadProgress(sentFraction: number): void;
}

export interface ImportCalls {
  inspectImportFile(upload: ImportUpload): Promise<ImportInspection>;
  importFile(upload: ImportUpload, options: ImportOptions): Promise<ImportResult>;
  getImportRun(runId: string): Promise<ImportRun>;
}

export const getTemplatePath = (kind: ImportKind, format: ExportFormat): string =>
  `/imports/${kind}/template.${format}`;

export const getProblemRowsPath = (runId: string, format: ExportFormat): string =>
  `/imports/runs/${runId}/problems.${format}`;

export function createImportCalls(
  sendRequest: <T>(request: AxiosRequestConfig) => Promise<T>,
): ImportCalls {
  function uploadFile<T>(
    url: string,
    upload: ImportUpload,
    options: ImportOptions = {},
  ): Promise<T> {
    const formData = new FormData();
    for (const [name, value] of Object.entries(options)) {
      if (value !== undefined)
        formData.append(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
    // The DOM's type declarations omit React Native's `{ uri }` values.
    formData.append('file', upload.file as File);
    return sendRequest({
      method: 'POST',
      url,
      data: formData,
      timeout: UPLOAD_TIMEOUT_MS,
      signal: upload.signal,
      onUploadProgress: ({ progress = 0 }) => upload.onUploadProgress(progress),
    });
  }

  return {
    inspectImportFile: (upload) => uploadFile(`/imports/${upload.kind}/columns`, upload),
    importFile: (upload, options) => uploadFile(`/imports/${upload.kind}`, upload, options),
    getImportRun: (runId) => sendRequest({ url: `/imports/runs/${runId}` }),
  };
}
