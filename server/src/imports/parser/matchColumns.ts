import {
  hasCodeColumn,
  listImportFields,
  REQUIRED_IMPORT_FIELDS,
  type ImportColumns,
  type ImportField,
  type ImportInspection,
  type ImportKind,
} from '../../../../src/domain/imports';
import { Problem } from '../../../../src/domain/problems';
import { foldText } from '../../../../src/domain/text';
import type { Translator } from '../../wording';
import {
  ALIASES,
  ENTITY_ALIASES,
  ENTITY_WORDS,
  FILLER_WORDS,
  KEYWORD_PATTERNS,
  type HeaderMeaning,
} from './headerAliases';
import type { HeaderScorer } from './headerRow';
import { abbreviateCell } from './sourceRows';

interface ClassifiedHeader {
  header: string;
  meaning: HeaderMeaning | null;
  /** Among headers with the same meaning, the lowest rank matches. */
  rank: number;
}

/** Splits "unitPrice (USD)" into "unit" and "price", and "客户名称" into "客户" and "名称". */
function splitHeader(header: string): string[] {
  return foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .replace(/^\p{Script=Han}{2}/u, '$& ')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

export function classifyHeader(kind: ImportKind, header: string): ClassifiedHeader {
  const allWords = splitHeader(header);
  const words = allWords.filter((word) => allWords.length === 1 || !FILLER_WORDS.includes(word));
  const coreWords = words.filter((word) => !ENTITY_WORDS[kind].includes(word));
  const hasEntityWord = coreWords.length < words.length;
  const alias = coreWords.join('');

  for (const [meaning, aliases] of Object.entries(ALIASES[kind]) as [HeaderMeaning, string[]][]) {
    const entityAliases = (hasEntityWord && ENTITY_ALIASES[kind][meaning]) || [];
    const rank = [...aliases, ...entityAliases].indexOf(alias);
    if (rank !== -1) return { header, meaning, rank };
  }
  return { header, meaning: null, rank: 0 };
}

export function createHeaderScorer(kind: ImportKind, columns: ImportColumns): HeaderScorer {
  const requestedHeaders = new Set(Object.values(columns).flat().map(foldText));
  return (cells) =>
    [...new Set(cells.map(abbreviateCell))].filter(
      (header) => requestedHeaders.has(foldText(header)) || classifyHeader(kind, header).meaning,
    ).length;
}

const selectHeaders = (
  headers: ClassifiedHeader[],
  ...meanings: (HeaderMeaning | null)[]
): string[] =>
  headers.filter(({ meaning }) => meanings.includes(meaning)).map(({ header }) => header);

/** Returns the headers that match `field` best; more than one if they match equally. */
function findBestHeaders(field: ImportField, headers: ClassifiedHeader[]): string[] {
  const matches = headers.filter(({ meaning }) => meaning === field);
  if (matches.length === 0) {
    return selectHeaders(headers, null).filter((header) =>
      KEYWORD_PATTERNS[field]?.test(splitHeader(header).join(' ')),
    );
  }
  const bestRank = Math.min(...matches.map(({ rank }) => rank));
  return matches.filter(({ rank }) => rank === bestRank).map(({ header }) => header);
}

/** Adds further lines to `addressHeaders`. If it is empty, builds the address from a street's parts. */
function completeAddress(addressHeaders: string[], headers: ClassifiedHeader[]): string[] {
  if (addressHeaders.length > 0)
    return [...addressHeaders, ...selectHeaders(headers, 'addressLine')];
  if (selectHeaders(headers, 'street').length === 0) return [];
  return [
    ...selectHeaders(headers, 'street', 'houseNumber'),
    ...selectHeaders(headers, 'locality'),
  ];
}

const quoteHeaders = (headers: readonly string[]): string =>
  headers.map((header) => `“${header}”`).join(', ');

function findRequestedHeader(requestedHeader: string, headers: readonly string[]): string {
  if (headers.includes(requestedHeader)) return requestedHeader;
  const header = headers.find((candidate) => foldText(candidate) === foldText(requestedHeader));
  if (header !== undefined) return header;
  throw new Problem('import_column_unknown', {
    header: requestedHeader,
    headers: quoteHeaders(headers),
  });
}

/** Uses `requestedColumns` for the fields that it has, and matches the others by their headers. */
export function matchColumns(
  kind: ImportKind,
  headers: readonly string[],
  requestedColumns: ImportColumns = {},
): Pick<ImportInspection, 'columns' | 'candidates'> {
  const columns: ImportColumns = {};
  const candidates: ImportColumns = {};
  const fields = listImportFields(kind);
  for (const field of fields)
    columns[field] = requestedColumns[field]?.map((header) => findRequestedHeader(header, headers));

  // A column that is only part of a name can still be the address.
  const availableHeaders = headers
    .filter((header) => !fields.some((field) => columns[field]?.join('\n') === header))
    .map((header) => classifyHeader(kind, header));
  for (const field of fields.filter((name) => !columns[name])) {
    const bestHeaders = findBestHeaders(field, availableHeaders);
    if (bestHeaders.length > 1) {
      columns[field] = [];
      candidates[field] = bestHeaders;
    } else {
      columns[field] =
        field === 'address' ? completeAddress(bestHeaders, availableHeaders) : bestHeaders;
    }
  }
  return { columns, candidates };
}

/** Like `matchColumns`, but throws if a field is ambiguous or a required field has no column. */
export function requireColumns(
  kind: ImportKind,
  headers: readonly string[],
  requestedColumns: ImportColumns | undefined,
  t: Translator,
): ImportColumns {
  const { columns, candidates } = matchColumns(kind, headers, requestedColumns);
  for (const field of listImportFields(kind)) {
    if (!candidates[field]) continue;
    const values = { field: t(`importFields:${field}`), headers: quoteHeaders(candidates[field]) };
    throw new Problem('import_column_ambiguous', values);
  }

  // A file such as "SKU, Price" only updates records. It may lack a required field if the request
  // leaves that field out, or if the file has no column left to choose.
  const matchedHeaders = Object.values(columns).flat();
  const hasUnusedHeader = headers.some((header) => !matchedHeaders.includes(header));
  const isOptional = (field: ImportField): boolean =>
    hasCodeColumn(columns) && (!hasUnusedHeader || requestedColumns?.[field] !== undefined);
  const missingField = REQUIRED_IMPORT_FIELDS[kind].find(
    (field) => !columns[field]?.length && !isOptional(field),
  );
  if (!missingField) return columns;
  const values = { field: t(`importFields:${missingField}`), headers: quoteHeaders(headers) };
  throw new Problem('import_column_missing', values);
}
