import { expect, test } from 'vitest';
import { openLog } from './log';

test('an error is logged without the addresses, links, credentials or rows that it quotes', () => {
  const lines = [];
  const log = openLog('info', { write: (line) => lines.push(line) });
  const cause = new Error('550 <sam.o+van@customer.example> unknown at smtps://garage:hunter2@mail.example');
  const err = Object.assign(new Error('GET /v/Ab3_-xyz/media?signature=s3cret failed', { cause }), {
    code: 'EENVELOPE',
    detail: 'Key (contact)=(07700 900123)',
  });

  log.error({ err }, 'Reply was already sent in /v/Ab3_-xyz');

  expect(JSON.parse(lines[0])).toMatchObject({
    level: 'error',
    msg: 'Reply was already sent in /v/[link]',
    err: {
      code: 'EENVELOPE',
      message: 'GET /v/[link]/media?signature=[value] failed',
      cause: { message: '550 <[e-mail]> unknown at smtps://[credentials]@mail.example' },
    },
  });
  expect(lines[0]).not.toMatch(/sam\.o|hunter2|Ab3|s3cret|07700/);
});
