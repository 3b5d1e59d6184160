import { statfs } from 'node:fs/promises';
import type { DiskUse } from '@workshop/core/api/storage';
import type { MediaKind } from '@workshop/core/media/limits';
import { sql } from 'kysely';
import type { Services } from '../../platform/services';

export async function diskUse({ db, settings }: Services, dealershipId: string): Promise<DiskUse> {
  async function bytesOf(kind: MediaKind) {
    const { bytes } = await db
      .selectFrom('media')
      .select(({ fn }) => fn.sum<number | null>('sizeBytes').as('bytes'))
      .where((file) => file.and({ dealershipId, kind }))
      .executeTakeFirstOrThrow();
    return bytes ?? 0;
  }
  const size = settings.databaseUrl
    ? sql<number>`pg_database_size(current_database())`
    : sql<number>`(select page_count * page_size from pragma_page_count, pragma_page_size)`;
  const { bavail, bsize } = await statfs(settings.dataDir);
  return {
    photoBytes: await bytesOf('photo'),
    videoBytes: await bytesOf('video'),
    documentBytes: await bytesOf('document'),
    freeBytes: bavail * bsize,
    ...(await db.selectNoFrom(size.as('databaseBytes')).executeTakeFirstOrThrow()),
  };
}
