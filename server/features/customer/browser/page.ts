// The page works without this script, which saves the customer a page load for each choice.
import { all, post } from './dom';
import { takeDecisions } from './take-decisions';

// Mail scanners fetch links and some run scripts, so only a person's touch or key counts as opening.
function reportOpening() {
  let reported = false;
  for (const type of ['pointerdown', 'touchstart', 'keydown', 'wheel']) {
    const report = async (event: Event) => {
      if (reported || !event.isTrusted) return;
      reported = true;
      reported = (await post('opened')) > 0;
    };
    addEventListener(type, report, { passive: true });
  }
}

function enlargePhotos() {
  const dialog = document.querySelector('dialog');
  if (!dialog?.showModal) return;
  dialog.onclick = () => dialog.close();
  for (const link of all('.photos a')) {
    link.onclick = (event) => {
      event.preventDefault();
      const photo = { src: link.getAttribute('href'), alt: link.querySelector('img')?.alt };
      dialog.querySelector('img')?.remove();
      dialog.prepend(Object.assign(new Image(), photo));
      dialog.showModal();
    };
  }
}

// Loading the page again would lose a typed name.
function askForCall() {
  const [form, thanks] = all('#call > *');
  if (!form || !thanks) return;
  form.onsubmit = async (event) => {
    event.preventDefault();
    if ((await post('call')) !== 200) return form.closest('form')?.submit();
    [form.hidden, thanks.hidden] = [true, false];
  };
}

function hideBarNear(confirmation: HTMLElement) {
  const bar = all('.bar')[0];
  const follow: IntersectionObserverCallback = ([seen]) =>
    bar?.classList.toggle('away', seen?.isIntersecting);
  new IntersectionObserver(follow, { rootMargin: '0px 0px -30% 0px' }).observe(confirmation);
}

reportOpening();
enlargePhotos();
askForCall();
for (const button of all('[data-print]')) Object.assign(button, { hidden: false, onclick: () => print() });
for (const confirmation of all<HTMLFormElement>('#confirm')) {
  takeDecisions(confirmation);
  hideBarNear(confirmation);
}
