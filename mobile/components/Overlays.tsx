import { useEffect, useId, useSyncExternalStore } from 'react';
import { currentQuestion, currentToast, overlayHosts } from './prompts';
import { QuestionDialog } from './QuestionDialog';
import { TapShield } from './TapShield';
import { ToastBar, useToastLife } from './ToastBar';

/**
 * Shows the current toast and question. A modal covers everything mounted before it,
 * so each modal mounts one of these, and only the topmost draws.
 */
export function Overlays() {
  const id = useId();
  useEffect(() => {
    overlayHosts.set([...overlayHosts.get(), id]);
    return () => overlayHosts.set(overlayHosts.get().filter((host) => host !== id));
  }, [id]);
  const hosts = useSyncExternalStore(overlayHosts.subscribe, overlayHosts.get);
  const toast = useSyncExternalStore(currentToast.subscribe, currentToast.get);
  const question = useSyncExternalStore(currentQuestion.subscribe, currentQuestion.get);
  useToastLife(hosts[0] === id ? toast : null);
  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {toast && <ToastBar toast={toast} overSheet={hosts.length > 1} />}
      {question && <QuestionDialog question={question} />}
      <TapShield />
    </>
  );
}
