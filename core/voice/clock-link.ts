import { pauseReasons } from '../clock/intervals';

/** On a phone `workshop-technician://clock/next`, and in a browser `https://…/app/clock/next`. */
const CLOCK_LINK = /^[\w-]+:\/\/(?:[^/?#]+\/app\/)?clock\/(next|pause|off)\/?(?:\?(.*))?$/;

/** The spoken command that a link stands for, if it is a clock link. */
export function wordsOfLink(url: string): string | undefined {
  const [, action, query] = CLOCK_LINK.exec(url) ?? [];
  if (action !== 'pause') return action && (action === 'next' ? 'clock on next job' : 'clock off');
  const reason = pauseReasons.find((each) => query?.split('&').includes(`reason=${each}`));
  return reason ? `pause ${reason.replace('_', ' ')}` : 'pause';
}
