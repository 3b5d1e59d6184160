const PATIENCE_MS = 15_000;

export const base = document.body.dataset.base;

export const all = <Found extends HTMLElement>(selector: string, within: ParentNode = document) => [
  ...within.querySelectorAll<Found>(selector),
];

export const show = (name: string, text: string) =>
  all(`[data-show="${name}"]`).forEach((node) => (node.textContent = text));

/** Resolves to the status, or to 0 where trying again may help. */
export async function post(action: string, body: object = {}) {
  const response = await fetch(`${base}/${action}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', accept: 'application/json' },
    body: JSON.stringify(body),
    keepalive: true,
    signal: AbortSignal.timeout?.(PATIENCE_MS),
  }).catch(() => null);
  return response && response.status < 429 ? response.status : 0;
}
