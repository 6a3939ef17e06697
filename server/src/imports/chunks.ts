/** The rows that one transaction writes. Bounds how long an import holds the team's lock. */
export const CHUNK_SIZE = 500;

/** A JSON array of `Item` as bytes, which keeps a large list off the server's JavaScript heap. */
export type EncodedChunk<Item> = Uint8Array & { readonly itemType?: Item };

export function encodeChunk<Item>(items: readonly Item[]): EncodedChunk<Item> {
  return Buffer.from(JSON.stringify(items));
}

export function decodeChunk<Item>(chunk: EncodedChunk<Item>): Item[] {
  return JSON.parse(new TextDecoder().decode(chunk));
}
