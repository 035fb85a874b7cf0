import { posix } from 'node:path';
import { IMPORT_LIMITS } from '@fob/protocol';
import { Parser } from 'saxen';
import yauzl from 'yauzl';
import { tooLarge } from './row-collector';

const MAX_PARTS = 10_000;
/** Far beyond Excel's longest cell. Bounds what the parser buffers while it waits for a tag. */
const MAX_CHARS_BETWEEN_TAGS = 1024 * 1024;

export interface XmlVisitor {
  open?(name: string, attributes: () => Record<string, string>): void;
  close?(name: string): void;
  text?(text: string): void;
}

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** The XML parts of an XLSX archive, read as streams within the limit on their inflated size. */
export class WorkbookParts {
  private constructor(
    private readonly zip: yauzl.ZipFile,
    private readonly entries: Map<string, yauzl.Entry>,
  ) {}

  /** The sizes that the archive declares can be trusted: yauzl fails a part that outgrows its own. */
  static async open(bytes: Buffer): Promise<WorkbookParts> {
    const zip = await yauzl.fromBufferPromise(bytes, { validateEntrySizes: true });
    if (zip.entryCount > MAX_PARTS) throw new Error('Too many parts for a workbook');
    const entries = new Map<string, yauzl.Entry>();
    let inflatedBytes = 0;
    for await (const entry of zip.eachEntry()) {
      entries.set(entry.fileName, entry);
      inflatedBytes += entry.uncompressedSize;
    }
    if (inflatedBytes > IMPORT_LIMITS.inflatedBytes) {
      throw tooLarge('inflates_too_large', IMPORT_LIMITS.inflatedBytes);
    }
    return new WorkbookParts(zip, entries);
  }

  async visit(path: string, visitor: XmlVisitor): Promise<void> {
    const entry = this.entries.get(path);
    if (!entry) throw new Error(`The workbook lacks ${path}`);
    let charsSinceTag = 0;
    const parser = new Parser()
      .on('openTag', (name, attributes) => {
        charsSinceTag = 0;
        visitor.open?.(localName(name), attributes);
      })
      .on('closeTag', (name) => visitor.close?.(localName(name)))
      .on('text', (text, decode) => visitor.text?.(decode(text)))
      .on('cdata', (text) => visitor.text?.(text));
    const stream = await this.zip.openReadStreamPromise(entry);
    const decoder = new TextDecoder();
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      charsSinceTag += chunk.length;
      parser.write(decoder.decode(chunk, { stream: true }));
      if (charsSinceTag > MAX_CHARS_BETWEEN_TAGS) throw new Error('Too much text for a cell');
    }
    parser.end();
  }

  /** What the part at `path` refers to: each target's path, and the last word of its type. */
  async relationships(path: string): Promise<{ id: string; type: string; path: string }[]> {
    const folder = posix.dirname(path);
    const found: { id: string; type: string; path: string }[] = [];
    await this.visit(posix.join(folder, '_rels', `${posix.basename(path)}.rels`), {
      open(name, attributes) {
        if (name !== 'Relationship' || found.length > MAX_PARTS) return;
        const { Id: id = '', Type: type = '', Target: target = '' } = attributes();
        found.push({
          id,
          type: posix.basename(type),
          path: posix.resolve('/', folder, target).slice(1),
        });
      },
    });
    return found;
  }
}
