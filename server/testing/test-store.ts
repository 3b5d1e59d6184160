const SETTINGS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

/** The settings of the S3 store that `npm run test:cluster` started, if it did. */
export const testStoreSettings = (): NodeJS.ProcessEnv =>
  Object.fromEntries(SETTINGS.map((name) => [name, process.env[`TEST_${name}`]]));
