const MEANT_AS_LINK = /^\/+v(?![\w-])/i;
const WELL_FORMED = /^\/v\/[\w-]{32}(\/[^%?]*)?(\?|$)/;
const ACTION = /^\/v\/[^/]+(\/[a-z]+)$/;

/**
 * The router answers an address that is cut short, too long or badly escaped by itself, in JSON. A customer's link
 * in that state is routed as an unknown one, so that its holder gets a page.
 */
export const routeMangledLinks = ({ url = '/' }: { url?: string }): string =>
  MEANT_AS_LINK.test(url) && !WELL_FORMED.test(url) ? `/v/unknown${ACTION.exec(url)?.[1] ?? ''}` : url;
