import {
  importKinds,
  type HeadingChoice,
  type ImportKind,
  type LeftOutColumn,
} from '@workshop/core/api/imports';
import { fromJson, toJson } from '../../platform/database/columns';
import { invalidField } from '../../platform/refusals';
import type { Work } from '../../platform/work';
import { kinds } from './kinds';
import { lockSubject } from './memory';
import { headingKey, headingMatcher, type ChosenHeadings, type FieldHeadings } from './table/headings';

export const fieldHeadings = (kind: ImportKind): FieldHeadings[] =>
  Object.entries(kinds[kind].fields).map(([field, { label, headings, read }]) => ({
    field,
    headings: [label, ...headings],
    shows: read.shows,
  }));

/** The dealership's saved choices with these on top. Nothing is saved. */
export async function headingsWith(
  work: Work,
  kind: ImportKind,
  choices: HeadingChoice[],
): Promise<ChosenHeadings> {
  let chosen = await lockSubject(work, kind);
  for (const { heading, field } of choices) {
    if (field !== null && !Object.hasOwn(kinds[kind].fields, field))
      throw invalidField('field', `The ${kind} import has no such field`);
    // A field has one chosen heading, so choosing another frees the first.
    const others = chosen.filter(
      ([otherHeading, otherField]) =>
        headingKey(otherHeading) !== headingKey(heading) && (!field || otherField !== field),
    );
    chosen = [...others, [heading, field]];
  }
  return chosen;
}

export async function saveHeadings(work: Work, kind: ImportKind, choices: HeadingChoice[]) {
  await work.db
    .updateTable('importSettings')
    .set({ headings: toJson(await headingsWith(work, kind, choices)) })
    .where('dealershipId', '=', work.dealership.id)
    .where('subject', '=', kind)
    .execute();
  work.changed('settings');
}

/** The columns that would be imported, had a controller not chosen otherwise. */
export async function leftOutColumns({ db, dealership }: Work): Promise<LeftOutColumn[]> {
  const settings = await db
    .selectFrom('importSettings')
    .selectAll()
    .where('dealershipId', '=', dealership.id)
    .execute();
  return importKinds.flatMap((kind) => {
    const saved = settings.find(({ subject }) => subject === kind);
    const chosen = saved ? fromJson(saved.headings) : [];
    return chosen.flatMap(([heading, choice]) => {
      const [field] = choice === null ? headingMatcher(fieldHeadings(kind), [])([heading]) : [];
      return field && !chosen.some(([, other]) => other === field) ? { kind, heading, field } : [];
    });
  });
}
