import { Socket } from 'node:net';
import { MINUTE, SECOND } from '@workshop/core/time/calendar';
import { isLoopback, type Settings } from './settings';

export interface Mail {
  senderName: string;
  to: string;
  subject: string;
  text: string;
  html: string;
}

const CONNECT_WAIT = 15 * SECOND;
/** RFC 5321's longest wait. A server that is given up on sooner may still deliver the message. */
const REPLY_WAIT = 10 * MINUTE;

/** A link is a credential, so mail leaves this machine only over TLS, unless the address itself says otherwise. */
export function transportUrl(smtpUrl: string, replyWait = REPLY_WAIT): string {
  const url = new URL(smtpUrl);
  const defaults = {
    [isLoopback(url.hostname) ? 'ignoreTLS' : 'requireTLS']: 'true',
    connectionTimeout: CONNECT_WAIT,
    greetingTimeout: replyWait,
    socketTimeout: replyWait,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}

const STOP_WAIT = 5 * SECOND;

/** Resolves once the dealership's mail server has accepted the message. Every try with one `id` has one Message-ID. */
export async function sendMail(
  { smtpUrl, mailFrom, publicUrl }: Settings,
  { senderName, to, ...content }: Mail,
  { id, stopping }: { id: string; stopping: AbortSignal },
) {
  if (!smtpUrl) throw new Error('SMTP_URL is not set.');
  const { createTransport } = await import('nodemailer');
  const { hostname } = new URL(publicUrl ?? smtpUrl);
  const address = mailFrom ?? `no-reply@${hostname}`;
  stopping.throwIfAborted();
  const socket = new Socket();
  const hangUp = () => setTimeout(() => socket.destroy(), STOP_WAIT).unref();
  stopping.addEventListener('abort', hangUp);
  await createTransport({ url: transportUrl(smtpUrl), socket })
    .sendMail({
      ...content,
      messageId: `<${id}@${hostname}>`,
      from: address.includes('<') ? address : { name: senderName, address },
      to: { name: '', address: to },
    })
    .finally(() => stopping.removeEventListener('abort', hangUp));
}
