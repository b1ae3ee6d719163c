import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { orNullAfter } from '../../timeout';
import type { CameraPreviewProps } from './camera';
import { takePhoto } from './take-photo';
import { useQrReader } from './useQrReader';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

/** The default is the sensor's whole size, which a cheap tablet takes seconds to turn and save. */
const PICTURE_SIZE = '1280x720';

const START_TIMEOUT_MS = 10_000;

/** A capture before the camera has started never returns on Android, and can crash iOS. */
function watchStart() {
  let report: (started: boolean) => void = () => undefined;
  const started = new Promise<boolean>((resolve) => (report = resolve));
  return { started, report };
}

export function CameraPreview({
  ref,
  facing = 'front',
  onQrCode,
  onFailure,
  style,
}: CameraPreviewProps) {
  const view = useRef<CameraView>(null);
  const [{ started, report }] = useState(watchStart);
  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        if (await orNullAfter(START_TIMEOUT_MS, started)) return takePhoto(view.current);
        throw new Error('The camera did not start');
      },
    }),
    [started],
  );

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
      onCameraReady={() => report(true)}
      onMountError={() => {
        report(false);
        onFailure?.();
      }}
      style={style}
    />
  );
}
