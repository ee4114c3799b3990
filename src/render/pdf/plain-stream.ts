import { PDFObject } from '@cantoo/pdf-lib';
import { strToU8 } from 'fflate';

const DICTIONARY_START = strToU8('<<');
const STREAM_END = strToU8('\nendstream');

/**
 * An uncompressed stream whose dictionary is already serialised. The library's own stream
 * serialises its dictionary twice and copies byte by byte, which dominates `save` on Hermes.
 */
export class PlainStream extends PDFObject {
  private readonly parts: readonly Uint8Array[];

  /** `entries` holds every dictionary entry except `/Length`. */
  constructor(contents: Uint8Array, entries: Uint8Array = new Uint8Array()) {
    super();
    const lengthEntry = strToU8(`/Length ${contents.length}>>stream\n`, true);
    this.parts = [DICTIONARY_START, entries, lengthEntry, contents, STREAM_END];
  }

  override sizeInBytes(): number {
    return this.parts.reduce((size, part) => size + part.length, 0);
  }

  override copyBytesInto(buffer: Uint8Array, offset: number): number {
    return this.parts.reduce((size, part) => {
      buffer.set(part, offset + size);
      return size + part.length;
    }, 0);
  }
}
