import { all, ask, base, show } from './dom';
import { morph } from './morph';

const ASK_EVERY_MS = 3000;
const { body } = document;

/** Run after the page has been brought up to date. */
export const afterUpdate: (() => void)[] = [];

/** Makes a change without moving the field in use, or else the first card in view. */
function keepingPlace(change: () => void) {
  const focused = document.activeElement as HTMLElement;
  const marks = all('main :focus')
    .concat(all('main > [id]'))
    .map((node) => ({ node, was: node.getBoundingClientRect() }))
    .filter(({ was }) => scrollY > 0 && was.bottom > 0 && was.top < innerHeight);
  change();
  focused.focus({ preventScroll: true });
  const mark = marks.find(({ node }) => node.isConnected);
  if (mark) scrollBy({ top: mark.node.getBoundingClientRect().top - mark.was.top, behavior: 'instant' });
}

const NEWS = '[data-news]:not([data-news=""])';
const newsKey = (node: HTMLElement) => node.id + node.dataset.news;

/** News stays up until it is dismissed, or is no longer true. */
let heard = all(NEWS).map(newsKey);

function announce() {
  const [bar, showMe, dismiss] = all('#news > div, #news button');
  if (!bar || !showMe || !dismiss) return;
  const onPage = all(NEWS);
  const keys = onPage.map(newsKey);
  heard = heard.filter((key) => keys.includes(key));
  const news = onPage.filter((node) => !heard.includes(newsKey(node)));
  bar.hidden = news.length === 0;
  show('news', news.map(({ dataset }) => dataset.news).join(' '));
  showMe.onclick = dismiss.onclick = ({ target }) => {
    heard = keys;
    bar.hidden = true;
    if (target === showMe) news[0]?.scrollIntoView();
  };
}

async function update() {
  const { status, text } = await ask(`?since=${body.dataset.tag}`);
  // The link has expired or been withdrawn, and the server's page says which.
  if (status === 404 || status === 410) return location.replace(base);
  const fresh = new DOMParser().parseFromString(text, 'text/html').body;
  // An empty answer means no change, and a Wi-Fi portal's page has no tag either.
  if (!fresh.dataset.tag) return;
  keepingPlace(() => {
    morph(body, fresh);
    for (const listener of afterUpdate) listener();
  });
  announce();
}

let updating = Promise.resolve();

/** Brings the page up to date. One at a time, so that a slow answer never overwrites a newer one. */
export const refresh = () => (updating = updating.then(update, update));

/** Asks rather than listens: a phone drops a held connection whenever its screen locks or its signal changes. */
export function followChanges() {
  const look = () => document.hidden || refresh();
  const repeat = (): unknown => setTimeout(() => Promise.resolve(look()).finally(repeat), ASK_EVERY_MS);
  document.addEventListener('visibilitychange', look);
  repeat();
}
