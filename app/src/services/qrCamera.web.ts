import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

/** expo-camera's decoder would otherwise fetch its WebAssembly from a public CDN. */
export async function loadQrDecoder(): Promise<void> {
  // expo-camera imports it lazily too. A static import would move it into the first download.
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    // The library would keep the failure, and no later try could succeed.
    purgeZXingModule();
    throw error;
  });
}

const overrides = { locateFile: () => decoderUrl };

export const openCameraSettings = null;
