import { expect } from 'vitest';
import { decodeChunk } from '../../../server/src/imports/chunks';
import { parseFile } from '../../../server/src/imports/parser/parseFile';
import { problemMessage } from '../../../src/domain/problems';
import { getTranslator } from '../../../server/src/wording';
import { sendImportRequest } from '../../support/importRequests';

/** Runs the parser in the calling process. Returns the values of the valid rows, and the problems. */
export async function parseRows(kind, content: string | Uint8Array, options = {}) {
  const { chunks, ...file } = await parseFile({
    kind,
    file: Buffer.from(content),
    language: 'en',
    ...options,
  });
  return { ...file, rows: chunks.flatMap(decodeChunk).map(({ values }) => values) };
}

/** Returns the message with which the parser rejects the whole file. */
export function getRejectionMessage(kind, content: string | Uint8Array, options = {}) {
  return parseRows(kind, content, options).then(
    () => expect.fail('The file was accepted'),
    (problem) => problemMessage(problem, getTranslator(options.language ?? 'en')),
  );
}

/** Adds the import calls to `member`, an API client of the server `fixture`. */
export function createImportClient(fixture, member) {
  const upload = (path: string, file: string | Uint8Array, fields = {}) =>
    sendImportRequest({ serverUrl: fixture.server.url, token: member.token }, path, file, fields);

  async function importFile(kind: string, file: string | Uint8Array, fields = {}) {
    const { status, body } = await upload(kind, file, fields);
    expect(status, body.message).toBe(200);
    return body;
  }

  return {
    ...member,
    upload,
    importCustomers: (file, fields = {}) => importFile('customers', file, fields),
    importProducts: (file, fields = {}) => importFile('products', file, fields),
    listCustomers: async () => (await member.pullChanges()).customers,
    listProducts: async () => (await member.pullChanges()).products,
  };
}
