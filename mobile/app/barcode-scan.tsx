import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { BackHeader, Button, LoadingState, Notice, PermissionCard, Screen, Text } from '../components';
import { useParts } from '../features/parts/useParts';
import { CodeEntry } from '../features/scan/CodeEntry';
import { ScannedPartSheet } from '../features/scan/ScannedPartSheet';
import { ScannerView } from '../features/scan/ScannerView';
import { useCodeLookup } from '../features/scan/useCodeLookup';
import type { ScreenProps } from './navigation/routes';

export function BarcodeScanScreen({ route, navigation }: ScreenProps<'BarcodeScan'>) {
  const { jobId } = route.params;
  const [permission] = useCameraPermissions({ request: true });
  const [mode, setMode] = useState<'camera' | 'typing' | 'broken'>('camera');
  const cameraFailed = () => setMode('broken');
  const lookup = useCodeLookup(jobId);
  // A part that is scanned before the job's own have come would be taken for a new one.
  const parts = useParts(jobId);
  const header = <BackHeader title="Scan a part" />;
  const issued = () => navigation.popTo('JobDetail', { jobId, tab: 'parts' });
  const sheet = lookup.data && (
    <ScannedPartSheet jobId={jobId} matches={lookup.data} onClose={lookup.reset} onIssued={issued} />
  );

  if (!permission || !(parts.data ?? parts.error))
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );

  function switchTo(next: typeof mode) {
    lookup.reset();
    setMode(next);
  }

  if (!permission.granted || mode !== 'camera') {
    return (
      <Screen header={header} width="form">
        {!permission.granted && (
          <PermissionCard
            icon="camera-outline"
            title="Camera access is off"
            sentence="Scanning needs the camera. You can type the code instead."
          />
        )}
        {mode === 'broken' && (
          <Notice tone="recommended" message="The camera could not start. Type the code instead." />
        )}
        <CodeEntry error={lookup.error?.message} busy={lookup.isPending} onFind={lookup.mutate} />
        {permission.granted && (
          <Button variant="link" label="Use the camera" onPress={() => switchTo('camera')} />
        )}
        {sheet}
      </Screen>
    );
  }

  const footer = (
    <>
      {lookup.error ? (
        <Notice tone="urgent" title={lookup.error.message} message={`Scanned: ${lookup.variables}`} />
      ) : (
        <Text variant="small" tone="quiet" centred>
          Hold the barcode between the brackets
        </Text>
      )}
      <Button
        variant="plain"
        icon="keypad-outline"
        label="Type the code"
        onPress={() => switchTo('typing')}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} scroll={false}>
      <ScannerView
        onScan={(code) => !lookup.data && !lookup.isPending && lookup.mutate(code)}
        onFailure={cameraFailed}
      />
      {sheet}
    </Screen>
  );
}
