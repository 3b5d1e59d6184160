import { create } from 'zustand';

/** With no answer, it was dismissed. */
export type Asked<Question, Answer> = Question & { answer: (answer?: Answer) => void };

/** Holds one question, which can be asked from outside React. Asking another dismisses it. */
export function questionSlot<Question extends object, Answer>() {
  const useAsked = create<Asked<Question, Answer> | undefined>(() => undefined);
  const dismiss = () => useAsked.getState()?.answer();

  function ask(question: Question): Promise<Answer | undefined> {
    dismiss();
    return new Promise((resolve) => {
      function answer(given?: Answer) {
        useAsked.setState(undefined, true);
        resolve(given);
      }
      useAsked.setState({ ...question, answer }, true);
    });
  }

  return { useAsked, ask, dismiss };
}
