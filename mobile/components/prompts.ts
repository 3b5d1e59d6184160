import type { ButtonVariant } from './Button';

/** A value outside React, so that a toast or a question can be raised from anywhere. */
export function observable<Value>(value: Value) {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Ids in the order in which they were added. `add` returns the way to take one out. */
function pile() {
  const { get, set, subscribe } = observable<readonly string[]>([]);
  function add(id: string) {
    set([...get(), id]);
    return () => set(get().filter((each) => each !== id));
  }
  return { get, add, subscribe };
}

export interface Toast {
  message: string;
  tone?: 'ok' | 'recommended' | 'urgent';
  action?: { label: string; onPress: () => void };
}

interface Question<Answer> {
  title: string;
  message?: string;
  choices: readonly { value: Answer; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

export interface OpenQuestion extends Question<unknown> {
  /** Takes the index of the choice, or nothing for Cancel. */
  answer: (index?: number) => void;
}

export const currentToast = observable<Toast | null>(null);
export const currentQuestion = observable<OpenQuestion | null>(null);
/** The mounted `Overlays`, from the bottom of the pile of sheets to its top. */
export const overlayHosts = pile();
/** Each dims what lies under it. */
export const openSheets = pile();

/** Shows a short message, in place of the last one. */
export function toast(message: string, options: Omit<Toast, 'message'> = {}): void {
  currentToast.set({ message, ...options });
}

/** Resolves to the chosen value, or to undefined when the question is dismissed. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  currentQuestion.get()?.answer();
  return new Promise((resolve) => {
    currentQuestion.set({
      ...question,
      answer(index) {
        currentQuestion.set(null);
        resolve(index === undefined ? undefined : question.choices[index]?.value);
      },
    });
  });
}

interface Confirmation extends Omit<Question<true>, 'choices'> {
  confirmLabel: string;
  danger?: boolean;
}

export async function confirm({ confirmLabel, danger, ...question }: Confirmation): Promise<boolean> {
  const variant = danger ? 'danger' : 'filled';
  return (await ask({ ...question, choices: [{ value: true, label: confirmLabel, variant }] })) ?? false;
}

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });
