import { expect, test } from 'vitest';
import { serverAddress } from './serverAddress';

test.each([
  ['workshop.example.com', 'https://workshop.example.com'],
  [' HTTPS://Workshop.Example.com/ ', 'https://workshop.example.com'],
  ['https://workshop.example.com/app/my-jobs', 'https://workshop.example.com'],
  ['192.168.1.20:4000', 'https://192.168.1.20:4000'],
])('%s is the server %s', (typed, origin) => expect(serverAddress(false).parse(typed)).toBe(origin));

test.each(['', 'the workshop', 'ftp://workshop.example.com', 'https://'])('“%s” is not an address', (typed) =>
  expect(serverAddress(true).safeParse(typed).error.issues[0].message).toMatch(/^Enter the server/),
);

test('a release build refuses plain HTTP', () => {
  expect(serverAddress(true).parse('http://192.168.1.20:4001')).toBe('http://192.168.1.20:4001');
  expect(serverAddress(false).safeParse('http://192.168.1.20:4001').error.issues[0].message).toMatch(/https/);
});
