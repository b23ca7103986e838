/** Gives a function whose every call reads the body's next `length` bytes, with no copy. */
export function splitBody(body: AsyncIterable<Buffer>) {
  const chunks = body[Symbol.asyncIterator]();
  let rest: Buffer = Buffer.alloc(0);
  return async function take(length: number) {
    const parts: Buffer[] = [];
    while (length > 0) {
      if (rest.length === 0) {
        const next = await chunks.next();
        if (next.done) throw new Error('The body ended early');
        rest = next.value;
      }
      const part = rest.subarray(0, length);
      rest = rest.subarray(part.length);
      length -= part.length;
      parts.push(part);
    }
    return parts;
  };
}
