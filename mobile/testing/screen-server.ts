import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';

let child;
afterAll(() => child?.disconnect());

/** Replaces this test file's server with a fresh one, and returns its address. */
export async function startServer(options) {
  child ??= fork(path.join(__dirname, 'server-process.mts'), {
    execArgv: ['--import', 'tsx'],
    cwd: path.join(__dirname, '../..'),
  });
  child.send(options);
  const [url] = await once(child, 'message');
  return url;
}

/** As much of `fetch` as the app's client uses. Expo's own needs a phone. */
export const fetchFromNode = (url, { method, headers, body }) =>
  new Promise((resolve, reject) => {
    const length = body && { 'content-length': Buffer.byteLength(body) };
    request(url, { method, headers: { ...headers, ...length }, agent: false }, (response) => {
      const text = response
        .setEncoding('utf8')
        .toArray()
        .then((chunks) => chunks.join(''));
      resolve({
        status: response.statusCode,
        headers: { get: (name) => response.headers[name] },
        text: () => text,
      });
    })
      .on('error', reject)
      .end(body);
  });
