import Papa from 'papaparse';
import { FORMULA_PATTERN } from '../../../../src/domain/imports';
import { Problem } from '../../../../src/domain/problems';
import { findHeaderRow, type HeaderScorer } from './headerRow';
import {
  checkRowLimit,
  createSourceRow,
  HEADER_SEARCH_ROW_COUNT,
  type SourceRow,
} from './sourceRows';

const DELIMITERS = [',', ';', '\t', '|'] as const;
/** Excel's declaration of the delimiter. Excel does not count it as a row. */
const DELIMITER_LINE = /^"?sep=([^\n"])"?[,;\t ]*\n/i;
/** Each quote error can make the parser scan the rest of the file. */
const MAX_QUOTE_ERROR_COUNT = 20;
/** Excel can save every row of a sheet. Blank rows beyond that many count toward the row limit. */
const MAX_BLANK_ROW_COUNT = 2 ** 20;
/** The first two bytes of Excel's "Unicode text". */
const UTF16_BYTE_ORDER_MARK = Buffer.from([0xff, 0xfe]);

function decodeText(file: Buffer): string {
  const encoding = file.subarray(0, 2).equals(UTF16_BYTE_ORDER_MARK) ? 'utf-16le' : 'utf-8';
  // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside each letter.
  if (file.subarray(0, 2).includes(0)) throw new Problem('import_encoding');
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(file);
  } catch {
    throw new Problem('import_encoding');
  }
}

/** Removes the notations that make a spreadsheet treat a cell as text: `'+62`, `'007`, `="007"`. */
function unescapeCell(text: string): string {
  if (text.startsWith("'") && (FORMULA_PATTERN.test(text) || /^'0\d{2,}$/.test(text)))
    return text.slice(1).trim();
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}

/** Parses up to `maxRowCount` rows. A line with unbalanced quotes becomes one row, marked as such. */
function parseRows(text: string, delimiter: string, maxRowCount = Infinity): SourceRow[] {
  const rows: SourceRow[] = [];
  let rowNumber = 0;
  let quoteErrorCount = 0;

  function addRow(texts: string[], hasQuoteError: boolean): void {
    const cells = texts.map((cellText) => unescapeCell(cellText.trim()));
    const row = createSourceRow(++rowNumber, cells);
    if (row) rows.push(hasQuoteError ? { ...row, hasQuoteError } : row);
    checkRowLimit(Math.max(rows.length, rowNumber - MAX_BLANK_ROW_COUNT) - HEADER_SEARCH_ROW_COUNT);
  }

  /** Adds rows until the first quote error, and returns the text that it did not consume. */
  function consumeValidRows(input: string): string {
    let consumedLength = 0;
    Papa.parse<string[]>(input, {
      delimiter,
      newline: '\n',
      // Fast mode splits the whole input before it reports the first row.
      fastMode: false,
      step({ data, errors, meta }, parser) {
        if (errors.length > 0 || rows.length >= maxRowCount) return parser.abort();
        addRow(data, false);
        consumedLength = meta.cursor;
      },
    });
    return input.slice(consumedLength);
  }

  let remainder = consumeValidRows(text);
  while (remainder !== '' && rows.length < maxRowCount) {
    const [line = ''] = remainder.split('\n', 1);
    addRow(line.split(delimiter), true);
    if (++quoteErrorCount > MAX_QUOTE_ERROR_COUNT) break;
    remainder = consumeValidRows(remainder.slice(line.length + 1));
  }
  return rows;
}

/** Bounds the text that each candidate delimiter is tried on. */
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;

/**
 * Returns the delimiter that gives the most known headers, and then the most rows of the header's
 * width. Title rows and decimal commas mislead papaparse's own detection.
 */
function detectDelimiter(text: string, scoreHeaders: HeaderScorer): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  let best = { delimiter: ',', rank: -1 };
  for (const delimiter of DELIMITERS) {
    const rows = parseRows(sample, delimiter, HEADER_SEARCH_ROW_COUNT);
    const header = findHeaderRow(rows, scoreHeaders);
    if (!header) continue;
    const { cellCount } = header.row;
    const regularRows = rows.filter((row) => row.cellCount === cellCount && !row.hasQuoteError);
    const rank = header.score * 4 + (cellCount > 1 ? 2 : 0) + regularRows.length / rows.length;
    if (rank > best.rank) best = { delimiter, rank };
  }
  return best.delimiter;
}

export function readCsv(file: Buffer, scoreHeaders: HeaderScorer): SourceRow[] {
  const fileText = decodeText(file).replace(/\r\n?/g, '\n');
  const [declaration = '', declaredDelimiter] = DELIMITER_LINE.exec(fileText) ?? [];
  const text = fileText.slice(declaration.length);
  const rows = parseRows(text, declaredDelimiter ?? detectDelimiter(text, scoreHeaders));

  const [firstError, ...otherErrors] = rows.filter((row) => row.hasQuoteError);
  if (firstError && otherErrors.length >= MAX_QUOTE_ERROR_COUNT)
    throw new Problem('import_quotes', { row: firstError.rowNumber });
  return rows;
}
