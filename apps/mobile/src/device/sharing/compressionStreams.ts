// Hermes has no compression streams, and without them the workbook's writer would hold a whole sheet in memory.
import { Deflate, Inflate } from 'fflate';

const streamOf = (create: (ondata: (bytes: Uint8Array) => void) => Deflate | Inflate) =>
  function CodecStream() {
    let codec: Deflate | Inflate;
    return new TransformStream<Uint8Array, Uint8Array>({
      start: (output) => void (codec = create((bytes) => output.enqueue(bytes))),
      transform: (bytes) => codec.push(bytes),
      flush: () => codec.push(new Uint8Array(), true),
    });
  };

// Only "deflate-raw", which is all that a zip file uses. The writer wants both to be there before it uses either.
Object.assign(globalThis, {
  CompressionStream: streamOf((ondata) => new Deflate({ level: 1 }, ondata)),
  DecompressionStream: streamOf((ondata) => new Inflate(ondata)),
});
