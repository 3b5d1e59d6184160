import { isLoopback, type Settings } from './settings';

export interface Mail {
  senderName: string;
  to: string;
  subject: string;
  text: string;
  html: string;
}

const PATIENCE_MS = '15000';

/** The mail server has said no for good, so trying again cannot help. */
export const isRefusedMail = (error: unknown): boolean =>
  error instanceof Error && 'responseCode' in error && Number(error.responseCode) >= 500;

/** A link is a credential, so mail leaves this machine only over TLS, unless the address itself says otherwise. */
export function transportUrl(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = {
    [isLoopback(url.hostname) ? 'ignoreTLS' : 'requireTLS']: 'true',
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  return url.href;
}

/** Resolves once the dealership's mail server has accepted the message. */
export async function sendMail(
  { smtpUrl, mailFrom, publicUrl }: Settings,
  { senderName, to, ...content }: Mail,
) {
  if (!smtpUrl) throw new Error('SMTP_URL is not set.');
  const { createTransport } = await import('nodemailer');
  const address = mailFrom ?? `no-reply@${new URL(publicUrl ?? smtpUrl).hostname}`;
  await createTransport(transportUrl(smtpUrl)).sendMail({
    ...content,
    from: address.includes('<') ? address : { name: senderName, address },
    to: { name: '', address: to },
  });
}
