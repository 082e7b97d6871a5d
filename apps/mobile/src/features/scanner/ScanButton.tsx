import { useLingui } from '@lingui/react/macro';
import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import type { PermissionResponse } from 'expo-camera';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { prepareBarcodeDecoder } from '@/platform/barcode-decoder';
import { IconButton, showToast } from '@/ui';
import { CameraSheet } from './CameraSheet';

/**
 * Android also reports an expired "only this time" grant as denied, but lets the app ask again.
 * On the web `canAskAgain` is always true, although a browser never asks again.
 */
function isCameraBlocked({ status, canAskAgain }: PermissionResponse): boolean {
  return status === PermissionStatus.DENIED && (!canAskAgain || Platform.OS === 'web');
}

/** An icon that opens the camera to read one code. It renders nothing when the camera is blocked. */
export function ScanButton({ onScan }: { onScan: (code: string) => unknown }) {
  const { t } = useLingui();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  useFocusEffect(useCallback(() => void refreshPermission(), [refreshPermission]));

  async function openCamera() {
    const { granted } = permission?.granted ? permission : await requestPermission();
    if (!granted) return showToast(t`The camera is not available. Search by name instead.`);
    Keyboard.dismiss();
    prepareBarcodeDecoder();
    setIsCameraOpen(true);
  }

  function handleScan(code: string) {
    setIsCameraOpen(false);
    onScan(code);
  }

  if (!permission || isCameraBlocked(permission)) return null;
  return (
    <>
      <IconButton icon="barcode-scan" tone="accent" label={t`Scan`} onPress={openCamera} />
      {isCameraOpen && <CameraSheet onScan={handleScan} onClose={() => setIsCameraOpen(false)} />}
    </>
  );
}
