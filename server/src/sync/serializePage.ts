import { COLLECTIONS, type PullPage } from '../../../src/domain/feed';
import type { FeedPage } from './pages';

/**
 * Returns the `PullPage` that has `changesJson` and `otherFields`, as JSON in UTF-8. Each change is
 * encoded on its own: in a joined string, one character outside Latin-1 slows the encoding of all.
 */
export function serializePage(
  changesJson: FeedPage['changesJson'],
  otherFields: Omit<PullPage, 'changes'>,
): Buffer {
  const chunks: Buffer[] = [];
  let pendingText = `${JSON.stringify(otherFields).slice(0, -1)},"changes":{`;
  for (const [collectionIndex, name] of COLLECTIONS.entries()) {
    pendingText += `${getSeparator(collectionIndex)}"${name}":[`;
    changesJson[name]?.forEach((json, changeIndex) => {
      chunks.push(Buffer.from(pendingText + getSeparator(changeIndex) + json));
      pendingText = '';
    });
    pendingText += ']';
  }
  chunks.push(Buffer.from(`${pendingText}}}`));
  return Buffer.concat(chunks);
}

function getSeparator(index: number): string {
  return index === 0 ? '' : ',';
}
