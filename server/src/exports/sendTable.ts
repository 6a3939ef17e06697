import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { MINUTE } from '../../../src/domain/clock';
import type { ExportFormat } from '../../../src/domain/exports';
import { LIMITS } from '../../../src/domain/limits';
import { Problem } from '../../../src/domain/problems';
import { logFault } from '../http/refusals';
import { generateCsvChunks } from './csv';
import type { ExportTable } from './exportTable';
import { sendAttachment } from './sendAttachment';
import { buildWorkbook } from './workbook';

/** The connection is closed after this long without progress, as when the client stops reading. */
const IDLE_TIMEOUT_MS = 5 * MINUTE;

function createCsvStream(reply: FastifyReply, table: ExportTable): Readable {
  const stream = Readable.from(generateCsvChunks(table), { objectMode: false });
  return stream.on('error', (error) => {
    const { socket } = reply.request;
    if (socket.destroyed) return;
    logFault(reply.log, error, 'CSV export');
    // An HTTP/1.0 proxy would take a normal close for the end of the file.
    socket.resetAndDestroy();
  });
}

/** Returns undefined if the client disconnects first. */
async function createWorkbookBuffer(
  reply: FastifyReply,
  table: ExportTable,
): Promise<Buffer | undefined> {
  const abortController = new AbortController();
  reply.raw.once('close', () => abortController.abort());

  const limit = LIMITS.xlsxExportRows;
  if ((await table.countRows(limit + 1)) > limit) throw new Problem('export_too_large', { limit });
  try {
    return await buildWorkbook(table, abortController.signal);
  } catch (error) {
    if (abortController.signal.aborted) return undefined;
    throw error;
  }
}

/** Sends `table` as an attachment. `fileName` goes into a header, and must not contain user input. */
export async function sendTable(
  reply: FastifyReply,
  table: ExportTable,
  { format, fileName }: { format: ExportFormat; fileName: string },
): Promise<FastifyReply> {
  const body =
    format === 'csv' ? createCsvStream(reply, table) : await createWorkbookBuffer(reply, table);
  reply.raw.setTimeout(IDLE_TIMEOUT_MS);
  return sendAttachment(reply, body, { format, fileName });
}
