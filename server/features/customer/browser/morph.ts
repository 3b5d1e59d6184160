// A library for this would take a seventh of the page's whole allowance of bytes.

const identity = (element: Element) =>
  String([
    element.tagName,
    element.getAttribute('id') ?? element.getAttribute('class'),
    element.getAttribute('name'),
    element.matches('[type=radio], [type=checkbox]') && element.getAttribute('value'),
  ]);

/**
 * Makes `shown` like `fresh`, keeping every element that they share. What the customer has typed, ticked or
 * unfolded lives in those elements, and so do the focus and a playing video.
 */
export function morph(shown: Element, fresh: Element) {
  if (shown.matches('[data-keep]')) return;
  if (shown.matches('details[open]')) fresh.setAttribute('open', '');
  for (const name of shown.getAttributeNames()) if (!fresh.hasAttribute(name)) shown.removeAttribute(name);
  for (const { name, value } of fresh.attributes)
    if (shown.getAttribute(name) !== value) shown.setAttribute(name, value);

  const spare = new Set<ChildNode>(shown.childNodes);
  const children = [...fresh.childNodes].map((node) => {
    if (!(node instanceof Element)) return node;
    const twin = [...shown.children].find((old) => spare.has(old) && identity(old) === identity(node));
    if (!twin) return node;
    spare.delete(twin);
    morph(twin, node);
    return twin;
  });
  for (const old of spare) old.remove();
  for (const [place, child] of children.entries()) {
    const there = shown.childNodes[place] ?? null;
    if (there !== child) shown.insertBefore(child, there);
  }
}
