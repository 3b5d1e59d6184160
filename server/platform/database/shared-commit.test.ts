import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openSqlite } from './open';
import { withSharedCommit } from './shared-commit';

async function writeTogether(notes) {
  const db = openSqlite(':memory:');
  await sql`create table notes (note text)`.execute(db);
  const transactions = new Set();
  const outcomes = await Promise.allSettled(
    notes.map((note) =>
      withSharedCommit(db, async (transaction) => {
        transactions.add(transaction);
        await sql`insert into notes values (${note})`.execute(transaction);
        if (note === 'bad') throw 'refused';
        return note;
      }),
    ),
  );
  const { rows } = await sql`select note from notes`.execute(db);
  await db.destroy();
  return {
    answers: outcomes.map((outcome) => outcome.value ?? outcome.reason),
    stored: rows.map(({ note }) => note),
    transactions: transactions.size,
  };
}

test('writes that arrive together share a transaction and keep their own answers', async () => {
  expect(await writeTogether(['a', 'b'])).toEqual({
    answers: ['a', 'b'],
    stored: ['a', 'b'],
    transactions: 1,
  });
});

test('a refused write leaves nothing behind, and its neighbours are stored once', async () => {
  expect(await writeTogether(['a', 'bad', 'b'])).toMatchObject({
    answers: ['a', 'refused', 'b'],
    stored: ['a', 'b'],
  });
});
