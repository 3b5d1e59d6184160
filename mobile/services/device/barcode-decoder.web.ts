import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, the browser's decoder is fetched from a public CDN. This points it at our own copy. */
export async function prepareBarcodeDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
}
