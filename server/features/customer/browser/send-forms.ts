import { all, post } from './dom';
import { refresh } from './follow';

const NO_ANSWER = "We couldn't hear back from the workshop. Check your signal and try again.";

async function send(form: HTMLFormElement) {
  const [button] = all<HTMLButtonElement>('button', form);
  const [problem] = all('.problem', form);
  if (!button || !problem) return;
  button.disabled = true;
  problem.textContent = '';
  const { status, text } = await post(
    form.action.replace(/.*\//, ''),
    Object.fromEntries(new FormData(form)),
  );
  if (status === 200) {
    form.reset();
    form.closest('details')?.removeAttribute('open');
  }
  if (status) await refresh();
  button.disabled = false;
  if (status === 200) return;
  const isOurs = status === 400 || status === 409;
  problem.textContent = isOurs ? (JSON.parse(text) as { error: Error }).error.message : NO_ANSWER;
}

/** Questions and requests go from here, so that a lost signal leaves the page, and all that was typed, in place. */
export function sendForms() {
  for (const form of all<HTMLFormElement>('[data-send]')) {
    form.onsubmit = (event) => {
      event.preventDefault();
      void send(form);
    };
  }
}
