import { availableParallelism } from 'node:os';
import { buildServer } from './lib/builds.ts';
import { startObjectStore } from './lib/object-store.ts';
import { startPostgres } from './lib/postgres.ts';
import { ensurePrograms, postgres, serverPrograms } from './lib/programs.ts';
import { conclude, unitTests } from './lib/suites.ts';

await ensurePrograms([postgres, ...serverPrograms]);
await buildServer();
const store = await startObjectStore();
const database = await startPostgres();
try {
  const settings = Object.entries({
    DATABASE_URL: database.url,
    ...store.settings,
    S3_SPARE_BUCKET: store.spareBucket,
  });
  const env = Object.fromEntries(settings.map(([name, value]) => [`TEST_${name}`, value]));
  const { VITEST_MAX_WORKERS = String(availableParallelism()) } = process.env;
  const args = process.argv.slice(2);
  conclude(
    await unitTests(args.length > 0 ? args : ['server/', 'outbox/restored-server'], {
      env: { VITEST_MAX_WORKERS, ...env },
    }),
  );
} finally {
  await Promise.all([database.stop(), store.stop()]);
}
