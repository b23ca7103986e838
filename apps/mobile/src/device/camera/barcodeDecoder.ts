/** The phone's camera module brings its own decoder. */
export function prepareBarcodeDecoder(): void {}
