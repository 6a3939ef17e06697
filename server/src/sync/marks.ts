// A mark is "version.tag". A cursor is "position.version.tag": how far the reader has come, and
// in which history.
import { FieldProblem } from '../../../src/domain/problems';
import type { Mark } from '../ledger/ledger';

export function markText({ version, tag }: Mark): string {
  return `${version}.${tag}`;
}

export function cursorText(position: number, mark: Mark): string {
  return `${position}.${markText(mark)}`;
}

/** What is no mark at all is read as one that no history holds. */
export function readMark(text: string): Mark {
  const [, version = 0, tag = ''] = /^(\d{1,15})\.([\w-]+)$/.exec(text) ?? [];
  return { version: Number(version), tag };
}

export function readCursor(text: string): { position: number; mark: Mark } {
  const [, position, rest = ''] = /^(\d{1,15})\.(.+)$/.exec(text) ?? [];
  const mark = readMark(rest);
  if (mark.tag === '' || Number(position) > mark.version)
    throw new FieldProblem('since', { rule: 'invalid' });
  return { position: Number(position), mark };
}
