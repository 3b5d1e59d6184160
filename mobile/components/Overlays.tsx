import { useEffect, useId } from 'react';
import { addOverlayHost, useOpenQuestion, usePrompts } from './prompts';
import { QuestionDialog } from './QuestionDialog';
import { TapShield } from './TapShield';
import { ToastBar, useToastLife } from './ToastBar';

/**
 * Shows the current toast and question. A modal covers everything mounted before it,
 * so each modal mounts one of these, and only the topmost draws.
 */
export function Overlays() {
  const id = useId();
  useEffect(() => addOverlayHost(id), [id]);
  const { hosts, toast } = usePrompts();
  const question = useOpenQuestion();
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
