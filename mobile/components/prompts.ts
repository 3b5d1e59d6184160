import { create } from 'zustand';
import type { ButtonVariant } from './Button';
import { questionSlot, type Asked } from './questionSlot';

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

/** Its answer is the index of a choice. */
export type OpenQuestion = Asked<Question<unknown>, number>;

const choiceQuestion = questionSlot<Question<unknown>, number>();
export const useOpenQuestion = choiceQuestion.useAsked;

interface Prompts {
  toast: Toast | null;
  /** The mounted `Overlays`, from the bottom of the pile of sheets to its top. */
  hosts: string[];
}

/** Kept outside React, so that a toast can be raised from anywhere. */
export const usePrompts = create<Prompts>(() => ({ toast: null, hosts: [] }));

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
export async function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  const index = await choiceQuestion.ask(question);
  return index === undefined ? undefined : question.choices[index]?.value;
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
