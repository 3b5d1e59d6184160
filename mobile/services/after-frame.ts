const LONGEST_FRAME = 100;

const waiting = new Set<() => void>();
let asked = false;

function askForFrame() {
  asked = true;
  const drawing = () => {
    cancelAnimationFrame(frame);
    clearTimeout(limit);
    asked = false;
    const due = [...waiting];
    // Each has a microtask of its own, so that one that throws stops no other.
    setTimeout(() => due.forEach((work) => queueMicrotask(() => waiting.delete(work) && work())));
  };
  const frame = requestAnimationFrame(drawing);
  // An app that is out of view draws no frames.
  const limit = setTimeout(drawing, LONGEST_FRAME);
}

/** Puts off work until the screen has been drawn. Returns a way to call it off. */
export function afterFrame(work: () => void): () => void {
  waiting.add(work);
  if (!asked) askForFrame();
  return () => void waiting.delete(work);
}
