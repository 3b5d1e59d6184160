import { constants, crc32, deflateRawSync, gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { contentPolicy, liveHead } from './page/frame';

export const sendPage = (reply: FastifyReply, page: string | Buffer) =>
  reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': contentPolicy, vary: 'accept, accept-encoding' })
    .send(page);

const head = {
  // Flushed and not finished, so that the stream can be carried on.
  packed: gzipSync(liveHead, { level: 9, finishFlush: constants.Z_SYNC_FLUSH }),
  checksum: crc32(liveHead),
  size: Buffer.byteLength(liveHead),
};

/** One gzip stream, whose head is compressed once and thoroughly. Browsers do not read two streams end to end. */
function packWithHead(text: string): Buffer {
  const rest = Buffer.from(text);
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(rest, head.checksum));
  trailer.writeUInt32LE(head.size + rest.length, 4);
  return Buffer.concat([head.packed, deflateRawSync(rest, { level: 3 }), trailer]);
}

/** Compressed, the page fits in the first flight of packets, which saves a round trip on a poor signal. */
export const sendReportPage = (reply: FastifyReply, rest: string) =>
  reply.request.headers['accept-encoding']?.includes('gzip')
    ? sendPage(reply.header('content-encoding', 'gzip'), packWithHead(rest))
    : sendPage(reply, liveHead + rest);
