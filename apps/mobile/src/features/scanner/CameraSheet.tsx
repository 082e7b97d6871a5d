import { useLingui } from '@lingui/react/macro';
import { CameraView } from 'expo-camera';
import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, Notice, RADIUS, Sheet, SPACE, SwitchRow, Text } from '@/ui';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'code128',
    'code39',
    'itf14',
    'qr',
    'datamatrix',
  ],
};

interface CameraSheetProps {
  onScan: (code: string) => void;
  onClose: () => void;
}

export function CameraSheet({ onScan, onClose }: CameraSheetProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const hasScanned = useRef(false);

  // The camera reports every code in every frame until it unmounts.
  function handleBarcode({ data }: BarcodeScanningResult) {
    if (hasScanned.current) return;
    hasScanned.current = true;
    onScan(data);
  }

  return (
    <Sheet title={t`Scan`} onClose={onClose}>
      <Notice message={hasFailed && t`The camera is not available. Search by name instead.`} />
      <View style={styles.viewfinder}>
        {/* CameraView.launchScanner needs Google Play services, which phones in China lack. */}
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleBarcode}
          onMountError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.frame} />
      </View>
      <Text tone="muted" align="center">
        {t`Point at the barcode, or at the QR code of a pesticide or seed.`}
      </Text>
      <SwitchRow label={t`Torch`} value={isTorchOn} onChange={setIsTorchOn} />
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  viewfinder: {
    aspectRatio: 1,
    padding: SPACE.xl * 2,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
    backgroundColor: colors.heroSoft,
  },
  frame: { flex: 1, borderWidth: 3, borderColor: colors.onHero, borderRadius: RADIUS.lg },
}));
