import { request } from 'node:http';

/** Replaces this worker's server with a fresh one, and returns its address. */
export async function startServer(options) {
  const body = JSON.stringify({ worker: process.env.JEST_WORKER_ID, options });
  return (await fetchFromNode(process.env.TEST_SERVER_HOST, { method: 'POST', body })).text();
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
