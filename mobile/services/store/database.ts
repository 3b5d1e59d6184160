import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

let opening: Promise<SQLiteDatabase> | undefined;

/** In a browser it fails if another tab has the app open. */
export const openDatabase = () => (opening ??= openDatabaseAsync('workshop.db'));
