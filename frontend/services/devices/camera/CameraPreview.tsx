import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import type { CameraPreviewProps } from './camera';
import { takePhoto } from './take-photo';
import { useQrReader } from './useQrReader';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

/** The default is the sensor's whole size, which a cheap tablet takes seconds to turn and save. */
const PICTURE_SIZE = '1280x720';

export function CameraPreview({
  ref,
  facing = 'front',
  onQrCode,
  onFailure,
  style,
}: CameraPreviewProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(view.current) }), []);

  // In browsers the scanner keeps the first callback that it is given.
  const latestOnQrCode = useRef(onQrCode);
  useEffect(() => {
    latestOnQrCode.current = onQrCode;
  });
  const onScanned = useCallback(
    ({ data }: BarcodeScanningResult) => latestOnQrCode.current?.(data),
    [],
  );
  const scanning = useQrReader(onQrCode !== undefined);

  return (
    <CameraView
      ref={view}
      facing={facing}
      pictureSize={PICTURE_SIZE}
      animateShutter={false}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={scanning ? onScanned : undefined}
      onMountError={onFailure}
      style={style}
    />
  );
}
