import { useEffect, useState } from 'react';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, the decoder would fetch its WebAssembly from a CDN, and read nothing offline. */
const overrides = { locateFile: () => decoderUrl };

export function useQrReader(wanted: boolean): boolean {
  const [prepared, setPrepared] = useState(false);
  useEffect(() => {
    if (!wanted) return;
    void import('barcode-detector').then(({ prepareZXingModule }) => {
      prepareZXingModule({ overrides });
      setPrepared(true);
    });
  }, [wanted]);
  return wanted && prepared;
}
