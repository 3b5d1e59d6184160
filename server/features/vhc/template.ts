import { randomUUID } from 'node:crypto';
import type { TemplateItem, VhcTemplate } from '@workshop/core/api/vhc-template';
import { fromJson, toJson } from '../../platform/database/columns';
import { conflict } from '../../platform/refusals';
import type { Work } from '../../platform/work';

interface TemplateVersion {
  id: string;
  version: number;
  items: TemplateItem[];
}

export async function currentTemplate({ db, dealership }: Work): Promise<TemplateVersion> {
  const row = await db
    .selectFrom('vhcTemplates')
    .select(['id', 'version', 'items'])
    .where('dealershipId', '=', dealership.id)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return { ...row, items: fromJson(row.items) };
}

const changedMeanwhile = () =>
  conflict('template_changed', 'Someone else has just changed the template. Check it and save again.');

export async function addTemplateVersion({ db, dealership }: Work, { items }: VhcTemplate, version = 1) {
  const added = await db
    .insertInto('vhcTemplates')
    .values({ id: randomUUID(), dealershipId: dealership.id, version, items: toJson(items) })
    .onConflict((existing) => existing.doNothing())
    .executeTakeFirstOrThrow();
  if (!added.numInsertedOrUpdatedRows) throw changedMeanwhile();
}

export async function replaceTemplate(work: Work, template: VhcTemplate, editedVersion?: number) {
  const { version } = await currentTemplate(work);
  if ((editedVersion ?? version) !== version) throw changedMeanwhile();
  await addTemplateVersion(work, template, version + 1);
}
