const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/** Whether the picture's data reaches its end marker. The thumbnail before it has one too, and notes may follow it. */
export function isWholeJpeg(bytes: Uint8Array) {
  let at = 2;
  while (bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) {
    at += 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
  }
  do at = bytes.indexOf(END_OF_IMAGE, at + 1);
  while (at >= 0 && bytes[at - 1] !== MARKER);
  return at >= 0;
}
