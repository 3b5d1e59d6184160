// The page works without this script, which saves the customer a page load for each choice and keeps it current.
import { all, post } from './dom';
import { afterUpdate, followChanges } from './follow';
import { sendForms } from './send-forms';
import { letUpdateSettle, takeDecisions } from './take-decisions';

// Mail scanners fetch links and some run scripts, so only a person's touch or key counts as opening.
function reportOpening() {
  let reported: string | undefined;
  for (const type of ['pointerdown', 'touchstart', 'keydown', 'wheel']) {
    const report = async (event: Event) => {
      const { tag } = document.body.dataset;
      if (reported === tag || !event.isTrusted) return;
      reported = tag;
      if (!(await post('opened')).status) reported = undefined;
    };
    addEventListener(type, report, { passive: true });
  }
}

function enlargePhotos() {
  const dialog = document.querySelector('dialog');
  if (!dialog?.showModal) return;
  dialog.onclick = () => dialog.close();
  document.onclick = (event) => {
    const link = (event.target as Element).closest('.photos a');
    if (!link) return;
    event.preventDefault();
    const photo = { src: link.getAttribute('href'), alt: link.querySelector('img')?.alt };
    dialog.querySelector('img')?.remove();
    dialog.prepend(Object.assign(new Image(), photo));
    dialog.showModal();
  };
}

const nearConfirming = new IntersectionObserver(
  (seen) => all('.bar')[0]?.classList.toggle('away', seen.pop()?.isIntersecting),
  { rootMargin: '0px 0px -30% 0px' },
);

/** Runs again after each update, so it assigns handlers and never adds them. */
function enhance() {
  sendForms();
  takeDecisions();
  for (const button of all('#print')) Object.assign(button, { hidden: false, onclick: () => print() });
  nearConfirming.disconnect();
  for (const confirmation of all('#confirm')) nearConfirming.observe(confirmation);
}

reportOpening();
enlargePhotos();
enhance();
afterUpdate.push(enhance, letUpdateSettle);
followChanges();
