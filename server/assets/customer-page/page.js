// The page works without this script, which saves the customer a page load for each choice.
const RETRY_MS = 3000;
const PATIENCE_MS = 15000;
const base = document.body.dataset.base;

/** @param {string} selector @returns {HTMLElement[]} */
const all = (selector) =>
  [...document.querySelectorAll(selector)].filter((node) => node instanceof HTMLElement);

/** @param {string} name @param {string} text */
const show = (name, text) => all(`[data-show="${name}"]`).forEach((node) => (node.textContent = text));

/** Resolves to the status, or to 0 where trying again may help. @param {string} action @param {object} body */
async function post(action, body = {}) {
  const response = await fetch(`${base}/${action}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', accept: 'application/json' },
    body: JSON.stringify(body),
    keepalive: true,
    signal: AbortSignal.timeout?.(PATIENCE_MS),
  }).catch(() => null);
  return response && response.status < 429 ? response.status : 0;
}

// Mail scanners fetch links and some run scripts, so only a person's touch or key counts as opening.
function reportOpening() {
  let reported = false;
  for (const type of ['pointerdown', 'touchstart', 'keydown', 'wheel']) {
    const report = async (/** @type {Event} */ event) => {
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
  form.onsubmit = async (event) => {
    event.preventDefault();
    if ((await post('call')) !== 200) return form.closest('form')?.submit();
    [form.hidden, thanks.hidden] = [true, false];
  };
}

/** @param {HTMLFormElement} form */
function takeDecisions(form) {
  // Starting Intl would take a slow phone longer than all the rest of this script.
  const money = (/** @type {number} */ amount) =>
    form.dataset.symbol + amount.toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
  const fields = [...form.querySelectorAll('input')].filter((field) => field.dataset.item);
  /** @param {HTMLInputElement[]} chosen */
  const decisionsOf = (chosen) =>
    chosen.map((field) => ({ itemId: field.dataset.item, decision: field.value }));
  /** @type {Set<HTMLInputElement>} */
  const unsaved = new Set();
  let saving = false;
  let failing = false;

  function redraw() {
    const approved = fields.filter((field) => field.value === 'approved');
    /** @param {string} part */
    const sum = (part) => approved.reduce((total, field) => total + Number(field.dataset[part]), 0) / 100;
    const undecided = fields.filter((field) => !field.value);
    for (const { value, dataset } of fields) {
      const otherwise = value ? 'Declined' : 'Not approved';
      show(`item-${dataset.item}`, value === 'approved' ? money(Number(dataset.total) / 100) : otherwise);
    }
    show('total', money(sum('total')));
    show('vat', money(sum('vat')));
    show(
      'confirm',
      sum('total') ? `Confirm and agree to pay ${money(sum('total'))}` : (form.dataset.free ?? ''),
    );
    const decided = `${fields.length - undecided.length} of ${fields.length} decided`;
    show('progress', failing ? 'No signal. Not saved yet' : `with VAT · ${decided}`);
    show('next', undecided.length ? 'Next item' : 'Finish');
    all('.bar a')[0]?.setAttribute(
      'href',
      undecided.length ? `#item-${undecided[0].dataset.item}` : '#confirm',
    );
    form.total.value = sum('total').toFixed(2);
  }

  async function save() {
    if (saving || !unsaved.size) return;
    const batch = [...unsaved];
    unsaved.clear();
    saving = true;
    const status = await post('decisions', { decisions: decisionsOf(batch) });
    saving = false;
    // The link has expired or been replaced, and the server's page says which.
    if (status >= 400) return location.reload();
    failing = !status;
    if (failing) batch.forEach((field) => unsaved.add(field));
    redraw();
    setTimeout(save, failing ? RETRY_MS : 0);
  }

  for (const field of fields) {
    const buttons = all(`[id="item-${field.dataset.item}"] .choices button`);
    for (const button of buttons) {
      button.onclick = (event) => {
        event.preventDefault();
        buttons.forEach((each) => each.setAttribute('aria-pressed', `${each === button}`));
        field.value = button.getAttribute('value') ?? '';
        unsaved.add(field);
        redraw();
        save();
      };
    }
  }
  addEventListener(
    'pagehide',
    () => unsaved.size && post('decisions', { decisions: decisionsOf([...unsaved]) }),
  );

  // Sent from here so that a lost signal leaves the page, and all that was chosen, in place.
  form.onsubmit = async (event) => {
    event.preventDefault();
    const button = form.querySelector('button');
    button?.toggleAttribute('disabled', true);
    show('problem', '');
    const status = await post('confirm', {
      name: new FormData(form).get('name'),
      decisions: decisionsOf(fields.filter((field) => field.value)),
      total: form.total.value,
    });
    if (status >= 400) return form.submit();
    if (status) return location.replace(`${base}?confirmed`);
    button?.toggleAttribute('disabled', false);
    show('problem', "We couldn't hear back from the workshop. Check your signal and confirm again.");
  };

  const bar = all('.bar')[0];
  const nearEnd = { rootMargin: '0px 0px -30% 0px' };
  new IntersectionObserver(([seen]) => bar?.classList.toggle('away', seen.isIntersecting), nearEnd).observe(
    form,
  );
}

reportOpening();
enlargePhotos();
askForCall();
for (const button of all('[data-print]')) Object.assign(button, { hidden: false, onclick: () => print() });
const confirmation = document.getElementById('confirm');
if (confirmation instanceof HTMLFormElement) takeDecisions(confirmation);
