import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

/** The rows that one transaction writes. Bounds how long an import holds the team's lock. */
export const CHUNK_SIZE = 500;

/**
 * A JSON array of `Item` as compressed bytes. It keeps a large list off the JavaScript heap, and
 * keeps small the copies that a message between processes makes.
 */
export type EncodedChunk<Item> = Uint8Array & { readonly itemType?: Item };

export function encodeChunk<Item>(items: readonly Item[]): EncodedChunk<Item> {
  return deflateRawSync(JSON.stringify(items), { level: constants.Z_BEST_SPEED });
}

export function decodeChunk<Item>(chunk: EncodedChunk<Item>): Item[] {
  return JSON.parse(inflateRawSync(chunk).toString());
}
