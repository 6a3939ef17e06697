import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import type { ExportFormat } from '../../../src/domain/exports';

const CONTENT_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** `fileName` goes into a header, and must not contain user input. */
export function sendAttachment(
  reply: FastifyReply,
  body: Readable | Uint8Array | undefined,
  { format, fileName }: { format: ExportFormat; fileName: string },
): FastifyReply {
  return reply
    .type(CONTENT_TYPES[format])
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(body);
}
