import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

/** Points expo-camera at the bundled decoder, which it would otherwise fetch from a CDN. */
export function prepareBarcodeDecoder(): void {
  prepareZXingModule({ overrides });
}
