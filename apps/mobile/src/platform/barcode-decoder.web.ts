import { prepareZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const OVERRIDES = { locateFile: () => decoderUrl };

/** Makes expo-camera load its decoder from the app's own server, instead of from a CDN. */
export function prepareBarcodeDecoder(): void {
  prepareZXingModule({ overrides: OVERRIDES });
}
