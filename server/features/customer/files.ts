import { buffer } from 'node:stream/consumers';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { notFound } from '../../platform/refusals';
import type { Services } from '../../platform/services';
import { keyOf } from '../media/files';
import { sendMedia } from '../media/send';
import { onShow, videoOnShow } from '../reports/read-link';
import { linkOf } from './link';
import { LOGO_BOX } from './page/frame';

async function loadMedia({ db }: Services, id: string | null | undefined) {
  const row = id && (await db.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst());
  if (!row) throw notFound('That file');
  return row;
}

/** The stored logo can outweigh the whole page many times over. */
async function smallLogo(services: Services, id: string): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const stored = await services.storage.read(keyOf(await loadMedia(services, id), 'file'));
  return sharp(await buffer(stored))
    .resize(2 * LOGO_BOX.width, 2 * LOGO_BOX.height, { fit: 'inside' })
    .flatten({ background: 'white' })
    .webp()
    .toBuffer();
}

/** A link reaches only the files that its visit has on show, and only while it works. */
export function serveLinkFiles(app: FastifyInstance) {
  const parts = [
    { suffix: '', part: 'file', summary: 'A photo or the video of this report' },
    { suffix: '/small', part: 'preview', summary: "A photo's thumbnail, or the video's poster" },
  ] as const;
  for (const { suffix, part, summary } of parts) {
    app.get<{ Params: { id: string } }>(
      `/v/:token/media/:id${suffix}`,
      { schema: { summary } },
      async (request, reply) => {
        const link = await linkOf(request);
        const findings = link.rows.flatMap((row) => onShow(row).findings);
        const shown = [videoOnShow(link), ...findings.flatMap(({ photoIds }) => photoIds)];
        const id = shown.find((each) => each === request.params.id);
        return sendMedia(reply, await loadMedia(app.services, id), part);
      },
    );
  }

  const logos = new LRUCache<string, Buffer>({ max: 200, fetchMethod: (id) => smallLogo(app.services, id) });
  app.get('/v/:token/logo', { schema: { summary: "The dealership's logo" } }, async (request, reply) => {
    const { logoId } = (await linkOf(request)).dealership;
    if (!logoId) throw notFound('The logo');
    const logo = await logos.fetch(logoId);
    return reply.type('image/webp').send(logo);
  });
}
