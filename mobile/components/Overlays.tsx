import { useEffect, useId, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { useFills } from '../styles';
import { Box } from './primitives';
import { currentQuestion, currentToast, openSheets, overlayHosts } from './prompts';
import { QuestionDialog } from './QuestionDialog';
import { TapShield } from './TapShield';
import { ToastBar, useToastLife } from './ToastBar';

/** Dims this level of the pile while a sheet is open above it. */
function Scrim({ level }: { level: number }) {
  const { scrim } = useFills();
  const covered = useSyncExternalStore(openSheets.subscribe, () => openSheets.get().length > level);
  return covered && <Box testID="scrim" style={[StyleSheet.absoluteFill, scrim]} />;
}

/**
 * Shows the current toast and question. A modal covers everything mounted before it,
 * so each modal mounts one of these, and only the topmost draws.
 */
export function Overlays() {
  const id = useId();
  useEffect(() => overlayHosts.add(id), [id]);
  const hosts = useSyncExternalStore(overlayHosts.subscribe, overlayHosts.get);
  const toast = useSyncExternalStore(currentToast.subscribe, currentToast.get);
  const question = useSyncExternalStore(currentQuestion.subscribe, currentQuestion.get);
  useToastLife(hosts[0] === id ? toast : null);
  const onTop = hosts.at(-1) === id;
  return (
    <>
      {hosts.includes(id) && <Scrim level={hosts.indexOf(id)} />}
      {onTop && toast && <ToastBar toast={toast} overSheet={hosts.length > 1} />}
      {onTop && question && <QuestionDialog question={question} />}
      {onTop && <TapShield />}
    </>
  );
}
