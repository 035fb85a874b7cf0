import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { prepareDecoder } from './barcode-decoder';
import { watchForeground } from './foreground';

const SETTINGS = {
  products: { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14'] },
  qr: { barcodeTypes: ['qr'] },
} satisfies Record<string, BarcodeSettings>;

export type CameraAccess = 'asking' | 'granted' | 'denied';

/** Asks for the camera on mount, and looks again when the user comes back from Settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');
  useEffect(() => {
    Promise.all([Camera.requestCameraPermissionsAsync(), prepareDecoder()]).then(
      ([{ granted }]) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
  }, []);
  useEffect(() => {
    if (access !== 'denied') return;
    return watchForeground(() => {
      Camera.getCameraPermissionsAsync().then(
        ({ granted }) => granted && setAccess('granted'),
        () => {},
      );
    });
  }, [access]);
  return access;
}

interface BarcodeCameraProps {
  reads: keyof typeof SETTINGS;
  torch?: boolean;
  /** Fires again and again while a code stays in view: every 500 ms at the slowest. */
  onCode(code: string): void;
  /** The camera could not be started, because another app has it, say. */
  onFailure?(): void;
}

/** Fills its parent with the back camera's view. Show it once `useCameraAccess` has granted. */
export function BarcodeCamera({
  reads,
  torch = false,
  onCode,
  onFailure,
}: BarcodeCameraProps): ReactElement {
  // On the web expo-camera keeps calling the first handler that it was given.
  const latestOnCode = useRef(onCode);
  useEffect(() => {
    latestOnCode.current = onCode;
  });
  const onScanned = useCallback(({ data }: { data: string }) => latestOnCode.current(data), []);

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={SETTINGS[reads]}
      onBarcodeScanned={onScanned}
      onMountError={onFailure}
    />
  );
}
