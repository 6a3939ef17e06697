// Streams the XML parts of an .xlsx file, which is a ZIP archive.
import type { Readable } from 'node:stream';
import { StringDecoder } from 'node:string_decoder';
import { Parser } from 'htmlparser2';
import { fromBufferPromise, type Entry } from 'yauzl';
import { LIMITS } from '../../../../../src/domain/limits';
import { Problem } from '../../../../../src/domain/problems';

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

interface ElementQuery<Item> {
  tagName: string;
  /** Returns plain data, or null to skip `element`. */
  convert(element: XmlElement): Item | null;
  /** Reading stops once there are at least this many items. */
  stopAfter?: number;
}

export interface Archive {
  readElements<Item>(partPath: string, query: ElementQuery<Item>): Promise<Item[]>;
}

/** Returns a parser that builds a tree for one `tagName` element at a time. */
function createElementParser(tagName: string, onElement: (element: XmlElement) => void): Parser {
  const openElements: XmlElement[] = [];
  return new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        const parent = openElements.at(-1);
        if (!parent && name !== tagName) return;
        const element = { name, attributes, children: [], text: '' };
        parent?.children.push(element);
        openElements.push(element);
      },
      ontext(text) {
        const element = openElements.at(-1);
        if (element) element.text += text;
      },
      onclosetag() {
        const element = openElements.pop();
        if (element && openElements.length === 0) onElement(element);
      },
    },
    { xmlMode: true },
  );
}

async function parseElements<Item>(
  stream: Readable,
  { tagName, convert, stopAfter = Infinity }: ElementQuery<Item>,
): Promise<Item[]> {
  const items: Item[] = [];
  const chunkItems: Item[] = [];
  const parser = createElementParser(tagName, (element) => {
    const item = convert(element);
    if (item !== null) chunkItems.push(item);
  });
  const decoder = new StringDecoder('utf8');
  for await (const chunk of stream) {
    parser.write(decoder.write(chunk));
    // A substring would keep its whole chunk of XML in memory; a clone does not.
    for (const item of structuredClone(chunkItems.splice(0))) items.push(item);
    if (items.length >= stopAfter) break;
  }
  return items;
}

/** Checks the declared sizes against the limit. yauzl fails a part that inflates past its own. */
export async function openArchive(file: Buffer): Promise<Archive> {
  const zipFile = await fromBufferPromise(file);
  const entriesByPath = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > LIMITS.importUnpackedBytes)
      throw new Problem('import_unpacked_size', { limit: LIMITS.importUnpackedBytes / 2 ** 20 });
    entriesByPath.set(`/${entry.fileName.toLowerCase()}`, entry);
  }

  return {
    async readElements(partPath, query) {
      const entry = entriesByPath.get(partPath.toLowerCase());
      if (!entry) throw new Error(`The archive has no part at ${partPath}`);
      return parseElements(await zipFile.openReadStreamPromise(entry), query);
    },
  };
}
