import { useIsFocused } from '@react-navigation/native';
import { createScanGate } from '@workshop/core/parts/barcode';
import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components';
import { prepareBarcodeDecoder } from '../../services/device/barcode-decoder';
import { radius, space } from '../../styles';

const settings: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code39', 'code128', 'datamatrix', 'qr'],
};

interface Props {
  onScan: (code: string) => void;
  onFailure: () => void;
}

export function ScannerView({ onScan, onFailure }: Props) {
  // The stack keeps a covered screen mounted, and its camera would go on scanning.
  const focused = useIsFocused();
  const [torch, setTorch] = useState(false);
  const [isNewScan] = useState(createScanGate);
  const [decoderReady, setDecoderReady] = useState(false);
  useEffect(() => void prepareBarcodeDecoder().then(() => setDecoderReady(true), onFailure), [onFailure]);
  // The browser's scanner keeps the first handler that it is given.
  const latest = useRef(onScan);
  useEffect(() => void (latest.current = onScan));
  const sighted = ({ data }: BarcodeScanningResult) => isNewScan(data, Date.now()) && latest.current(data);

  return (
    <View style={styles.view}>
      {focused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={settings}
          onBarcodeScanned={decoderReady ? sighted : undefined}
          onMountError={onFailure}
        />
      )}
      <View aria-hidden style={styles.target}>
        {corners.map((corner, index) => (
          <View key={index} style={[styles.bracket, corner]} />
        ))}
      </View>
      <IconButton
        variant="filled"
        icon={torch ? 'flashlight' : 'flashlight-outline'}
        label={torch ? 'Turn the torch off' : 'Turn the torch on'}
        onPress={() => setTorch(!torch)}
        style={styles.torch}
      />
    </View>
  );
}

const LINE = 4;
const corners = [
  { top: 0, left: 0, borderTopWidth: LINE, borderLeftWidth: LINE, borderTopLeftRadius: radius.card },
  { top: 0, right: 0, borderTopWidth: LINE, borderRightWidth: LINE, borderTopRightRadius: radius.card },
  { bottom: 0, left: 0, borderBottomWidth: LINE, borderLeftWidth: LINE, borderBottomLeftRadius: radius.card },
  {
    bottom: 0,
    right: 0,
    borderBottomWidth: LINE,
    borderRightWidth: LINE,
    borderBottomRightRadius: radius.card,
  },
];

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: 'black' },
  target: { width: '75%', maxWidth: 360, aspectRatio: 1.5 },
  bracket: { position: 'absolute', width: 40, height: 40, borderColor: 'white' },
  torch: { position: 'absolute', right: space.gutter, bottom: space.gutter },
});
