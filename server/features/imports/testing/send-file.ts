import { readFileSync } from 'node:fs';
import { readAnswer } from '@workshop/core/api/answer';
import type { ImportResult } from '@workshop/core/api/imports';
import type { TestDevice, TestServer } from '../../../testing/test-server';

export const fixture = (name: string) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

/** Posts a file to `/imports/{path}`, and throws its refusal. */
export async function sendFile(server: TestServer, device: TestDevice, path: string, file: string | Buffer) {
  const headers = { ...(await device.headers()), 'content-type': 'text/csv' };
  const answer = await server.app.inject({ method: 'POST', url: `/imports/${path}`, headers, body: file });
  return readAnswer({ status: answer.statusCode, body: answer.body }) as ImportResult;
}
