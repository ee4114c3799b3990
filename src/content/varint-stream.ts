// A signed integer is zigzag-encoded and split into nibbles, least significant first. A nibble has
// 3 payload bits and a continuation bit, so that a value in the range -4..3 takes half a byte.
const NIBBLE_BITS = 4;
const PAYLOAD_BITS = 3;
const PAYLOAD_MASK = 0b0111;
const CONTINUATION_BIT = 0b1000;

export function encodeVarints(values: readonly number[]): Uint8Array {
  const nibbles: number[] = [];
  for (const value of values) {
    if (!Number.isInteger(value)) throw new Error(`Expected an integer, got ${value}`);
    let remainder = (value << 1) ^ (value >> 31);
    while (remainder > PAYLOAD_MASK) {
      nibbles.push((remainder & PAYLOAD_MASK) | CONTINUATION_BIT);
      remainder >>>= PAYLOAD_BITS;
    }
    nibbles.push(remainder);
  }
  // An odd count is padded with a continuation nibble, which completes no value.
  return new Uint8Array(Math.ceil(nibbles.length / 2)).map(
    (_, index) =>
      (nibbles[2 * index] ?? 0) | ((nibbles[2 * index + 1] ?? CONTINUATION_BIT) << NIBBLE_BITS),
  );
}

export function decodeVarints(bytes: Uint8Array): number[] {
  const values: number[] = [];
  const nibbleCount = bytes.length * 2;
  let value = 0;
  let shift = 0;
  for (let index = 0; index < nibbleCount; index++) {
    const nibble = (bytes[index >> 1] ?? 0) >> ((index & 1) * NIBBLE_BITS);
    value |= (nibble & PAYLOAD_MASK) << shift;
    if (nibble & CONTINUATION_BIT) {
      shift += PAYLOAD_BITS;
    } else {
      values.push((value >>> 1) ^ -(value & 1));
      value = 0;
      shift = 0;
    }
  }
  return values;
}
