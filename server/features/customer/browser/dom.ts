const PATIENCE_MS = 15_000;

export const base = document.body.dataset.base ?? '';

export const all = <Found extends HTMLElement>(selector: string, within: ParentNode = document) => [
  ...within.querySelectorAll<Found>(selector),
];

export const show = (name: string, text: string) =>
  all(`[data-show="${name}"]`).forEach((node) => (node.textContent = text));

/** The status is 0 where trying again may help. */
export async function ask(path: string, request: RequestInit = {}) {
  try {
    const response = await fetch(base + path, { ...request, signal: AbortSignal.timeout?.(PATIENCE_MS) });
    return { status: response.status < 429 ? response.status : 0, text: await response.text() };
  } catch {
    return { status: 0, text: '' };
  }
}

/** Names the version on show, so that nothing is taken as said of a newer one. */
export const post = (action: string, body: object = {}) =>
  ask(`/${action}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', accept: 'application/json' },
    body: JSON.stringify({ ...body, revision: Number(document.body.dataset.revision) }),
    keepalive: true,
  });
