import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { SMTPServer } from 'smtp-server';

/** Long enough for a kill to land in the middle of a message. */
const PAUSE_MS = 50;

/** A real mail server on loopback that can be switched off and on. */
export async function startSwitchableMailServer() {
  const port = await getPort({ host: '127.0.0.1' });
  const events = new EventEmitter();
  const received = new Map<string, number>();
  let server: SMTPServer;

  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disableReverseLookup: true,
      disabledCommands: ['STARTTLS'],
      closeTimeout: 1,
      onRcptTo(_address, _session, accept) {
        events.emit('sending');
        void sleep(PAUSE_MS).then(() => accept());
      },
      onData(message, { envelope }, accept) {
        text(message).then(() => {
          for (const { address } of envelope.rcptTo) received.set(address, (received.get(address) ?? 0) + 1);
          accept();
        }, accept);
      },
    });
    // A sender that is killed resets its connection.
    server.on('error', () => undefined);
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    /** How many messages each address has had. */
    received,
    nextMessageBegins: () => once(events, 'sending', { signal: AbortSignal.timeout(60_000) }),
    start,
    stop: () => new Promise<void>((stopped) => server.close(stopped)),
  };
}
