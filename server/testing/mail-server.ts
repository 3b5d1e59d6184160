import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { makeCertificate } from './certificate';

interface Behaviour {
  password: string;
  /** The codes with which the next recipients are refused. */
  refusals: number[];
  /** How the next messages are answered once they are in the inbox: with an error code, or when a promise resolves. */
  answers: (number | Promise<undefined>)[];
}

const failure = (responseCode?: number) =>
  responseCode ? Object.assign(new Error('No'), { responseCode }) : null;

/** A real mail server on loopback, which demands STARTTLS and a sign-in. `settings` point a server at it. */
export async function startMailServer(given: Partial<Behaviour> = {}) {
  const behaviour: Behaviour = { password: 'p@ss word', refusals: [], answers: [], ...given };
  const inbox: ParsedMail[] = [];
  const folder = await mkdtemp(path.join(tmpdir(), 'workshop-mail-'));
  const { TLS_CERT, TLS_KEY } = makeCertificate(folder);
  const [cert, key] = [await readFile(TLS_CERT), await readFile(TLS_KEY)];
  await rm(folder, { recursive: true });
  const smtp = new SMTPServer({
    cert,
    key,
    closeTimeout: 1,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === behaviour.password ? done(null, { user: username }) : done(failure(535)),
    onRcptTo: (_address, _session, done) => done(failure(behaviour.refusals.shift())),
    async onData(stream, _session, done) {
      inbox.push(await simpleParser(stream));
      done(failure(await behaviour.answers.shift()));
    },
  });
  // A client that hangs up is no fault of the server's.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  const overTls = 'ignoreTLS=false&requireTLS=true&tls.rejectUnauthorized=false';
  return {
    inbox,
    behaviour,
    settings: {
      SMTP_URL: `smtp://workshop:${encodeURIComponent(behaviour.password)}@127.0.0.1:${port}?${overTls}`,
      MAIL_FROM: 'service@demo.example',
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
