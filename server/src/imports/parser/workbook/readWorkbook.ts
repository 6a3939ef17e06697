import { posix } from 'node:path';
import { Problem } from '../../../../../src/domain/problems';
import type { SourceRow } from '../sourceRows';
import { openArchive, type Archive } from './archive';
import { readNumberFormatters } from './numberFormats';
import { createRowConverter, readStringItem } from './worksheetRows';

export interface Worksheet {
  name: string;
  /** Returns the rows that are not blank. It may stop once it has `stopAfter` of them. */
  readRows(stopAfter: number): Promise<SourceRow[]>;
}

interface Relationship {
  id?: string;
  /** The last segment of the type's URI, such as "worksheet". */
  type: string;
  path: string;
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const WORKBOOK_PATH = '/xl/workbook.xml';
const RELATIONSHIPS_PATH = '/xl/_rels/workbook.xml.rels';

export function isWorkbook(file: Buffer): boolean {
  return file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

function readRelationships(archive: Archive): Promise<Relationship[]> {
  return archive.readElements(RELATIONSHIPS_PATH, {
    tagName: 'Relationship',
    convert: ({ attributes: { Id: id, Type: typeUri = '', Target: target = '' } }) => ({
      id,
      type: posix.basename(typeUri),
      path: posix.resolve(posix.dirname(WORKBOOK_PATH), target),
    }),
  });
}

function rethrowAsProblem(error: unknown): never {
  throw error instanceof Problem ? error : new Problem('import_unreadable');
}

async function listWorksheets(archive: Archive): Promise<Worksheet[]> {
  const relationships = await readRelationships(archive);
  const pathsById = new Map(relationships.map(({ id, path }) => [id, path]));
  const stringsPath = relationships.find(({ type }) => type === 'sharedStrings')?.path;
  const stylesPath = relationships.find(({ type }) => type === 'styles')?.path;
  const [isDate1904 = false] = await archive.readElements(WORKBOOK_PATH, {
    tagName: 'workbookPr',
    convert: ({ attributes: { date1904 } }) => date1904 === '1' || date1904 === 'true',
  });
  const lookups = {
    sharedStrings: stringsPath
      ? await archive.readElements(stringsPath, { tagName: 'si', convert: readStringItem })
      : [],
    formatters: stylesPath ? await readNumberFormatters(archive, stylesPath, isDate1904) : [],
  };

  const sheets = await archive.readElements(WORKBOOK_PATH, {
    tagName: 'sheet',
    convert({ attributes }) {
      const [, id] = Object.entries(attributes).find(([name]) => name.endsWith(':id')) ?? [];
      const path = pathsById.get(id);
      return path ? ([path, attributes.name ?? ''] as const) : null;
    },
  });
  // Keyed by path, so that the limit of the unpacked size also bounds the bytes that are parsed.
  return Array.from(new Map(sheets), ([path, name]) => ({
    name,
    readRows: (stopAfter) =>
      archive
        .readElements(path, { tagName: 'row', convert: createRowConverter(lookups), stopAfter })
        .catch(rethrowAsProblem),
  }));
}

export function readWorkbook(file: Buffer): Promise<Worksheet[]> {
  return openArchive(file).then(listWorksheets).catch(rethrowAsProblem);
}
