import { strToU8 } from 'fflate';

const INITIAL_CAPACITY = 64 * 1024;

/** Turns ASCII tokens into bytes, with a space after each. */
type EncodeTokens = (tokens: readonly string[]) => Uint8Array;

/**
 * Returns an encoder that converts each distinct token once. Pages repeat most of their tokens,
 * and on Hermes a copy of bytes is far cheaper than a loop over the characters of a string.
 */
export function createTokenEncoder(): EncodeTokens {
  const bytesByToken = new Map<string, Uint8Array>();
  return (tokens) => {
    let buffer = new Uint8Array(INITIAL_CAPACITY);
    let length = 0;
    for (const token of tokens) {
      let bytes = bytesByToken.get(token);
      if (!bytes) {
        bytes = strToU8(`${token} `, true);
        bytesByToken.set(token, bytes);
      }
      const endIndex = length + token.length + 1;
      if (endIndex > buffer.length) {
        const previousBuffer = buffer;
        buffer = new Uint8Array(2 * endIndex);
        buffer.set(previousBuffer);
      }
      buffer.set(bytes, length);
      length = endIndex;
    }
    return buffer.slice(0, length);
  };
}
