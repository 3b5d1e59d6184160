import { createHmac, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@workshop/core/api/answer';
import type { Media } from '@workshop/core/api/media';
import { HOUR, toIso } from '@workshop/core/time/calendar';
import type { Database } from '../../platform/database/open';
import type { Services } from '../../platform/services';
import type { MediaRow } from '../../platform/tables/media';
import type { Work } from '../../platform/work';

/** An address stays the same for this long, so that images are cached, and works for as long again. */
const PERIOD = 12 * HOUR;

async function signer(db: Database) {
  const query = db.selectFrom('installation').select('value').where('name', '=', 'mediaKey');
  const { value: key } = await query.executeTakeFirstOrThrow();
  return (...parts: (string | number)[]) =>
    createHmac('sha256', key).update(parts.join('.')).digest('base64url');
}

const hasPreview = ({ kind, mime }: MediaRow) => kind !== 'logo' && mime !== 'application/pdf';

/**
 * Records as the API shows them. An image or video element can send no header, so each address carries a pass
 * for that one file and that one signed-in device. Pass only rows that the caller has a right to.
 */
export async function mediaPresenter({ db, now }: Work, { sessionId }: { sessionId: string }) {
  const sign = await signer(db);
  const expires = (Math.floor(now / PERIOD) + 2) * PERIOD;
  return (row: MediaRow): Media => {
    const { dealershipId, removedAt, at, ...fields } = row;
    const pass = [sessionId, expires, sign(row.id, sessionId, expires)].join('.');
    const address = (part: string) =>
      row.processing === 'ready' ? `/media/${row.id}/${part}?pass=${pass}` : null;
    return {
      ...fields,
      at: toIso(at),
      url: address('file'),
      previewUrl: hasPreview(row) ? address('preview') : null,
    };
  };
}

export async function findByPass({ db, now }: Services, id: string, pass: string): Promise<MediaRow> {
  const [sessionId = '', expires = '', signature = ''] = pass.split('.');
  const [given, expected] = [Buffer.from(signature), Buffer.from((await signer(db))(id, sessionId, expires))];
  const genuine =
    given.length === expected.length && timingSafeEqual(given, expected) && Number(expires) > now();
  const row =
    genuine &&
    (await db
      .selectFrom('media')
      .innerJoin('users', 'users.dealershipId', 'media.dealershipId')
      .innerJoin('sessions', 'sessions.userId', 'users.id')
      .selectAll('media')
      .where('media.id', '=', id)
      .where('sessions.id', '=', sessionId)
      .where('users.active', '=', 1)
      .executeTakeFirst());
  if (!row)
    throw new Refusal(403, 'link_lapsed', 'This address no longer works. Open the file again from the app.');
  return row;
}
