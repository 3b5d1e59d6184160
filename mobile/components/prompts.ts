import { create } from 'zustand';
import type { ButtonVariant } from './Button';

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

interface Prompts {
  toast: Toast | null;
  question: OpenQuestion | null;
  /** The mounted `Overlays`, from the bottom of the pile of sheets to its top. */
  hosts: string[];
}

/** Kept outside React, so that a toast or a question can be raised from anywhere. */
export const usePrompts = create<Prompts>(() => ({ toast: null, question: null, hosts: [] }));

/** Returns the way to take it out again. */
export function addOverlayHost(id: string): () => void {
  usePrompts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () => usePrompts.setState(({ hosts }) => ({ hosts: hosts.filter((each) => each !== id) }));
}

export const endToast = () => usePrompts.setState({ toast: null });

/** Shows a short message, in place of the last one. */
export function toast(message: string, options: Omit<Toast, 'message'> = {}): void {
  usePrompts.setState({ toast: { message, ...options } });
}

/** Resolves to the chosen value, or to undefined when the question is dismissed. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  usePrompts.getState().question?.answer();
  return new Promise((resolve) => {
    function answer(index?: number) {
      usePrompts.setState({ question: null });
      resolve(index === undefined ? undefined : question.choices[index]?.value);
    }
    usePrompts.setState({ question: { ...question, answer } });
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
