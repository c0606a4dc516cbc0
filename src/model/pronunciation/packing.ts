/** Small numbers as printable ASCII, which a bundle stores at a byte each. */
const ZERO = '0'.charCodeAt(0);

export function pack(numbers: readonly number[]): string {
  return numbers.map(value => String.fromCharCode(ZERO + value)).join('');
}

export function unpack(text: string): Uint8Array {
  const {length} = text;
  const numbers = new Uint8Array(length);
  for (let i = 0; i < length; i++) {
    numbers[i] = text.charCodeAt(i) - ZERO;
  }
  return numbers;
}
