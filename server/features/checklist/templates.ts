import { hash } from 'node:crypto';
import type { TemplateChanges, VersionedTemplate } from '@workshop/core/api/checklist';
import { fromJson, toJson } from '../../platform/database/columns';
import { conflict, invalidField, notFound } from '../../platform/refusals';
import type { Tables } from '../../platform/tables';
import type { Work } from '../../platform/work';

const ourTemplates = ({ db, dealership }: Work) =>
  db.selectFrom('checklistTemplates').selectAll().where('dealershipId', '=', dealership.id);

const toTemplate = (row: Tables['checklistTemplates']): VersionedTemplate => ({
  ...row,
  jobTypes: fromJson(row.jobTypes),
  items: fromJson(row.items),
  itemsVersion: hash('sha1', row.items),
});

export async function loadTemplates(work: Work): Promise<VersionedTemplate[]> {
  return (await ourTemplates(work).orderBy('name').execute()).map(toTemplate);
}

/** What is left out stays as it is. */
export async function saveTemplate(
  work: Work,
  { id, itemsVersion, ...changes }: TemplateChanges & { id: string },
): Promise<VersionedTemplate> {
  const locked = await ourTemplates(work).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
  const stored = locked && toTemplate(locked);
  const { name, items, jobTypes = [] } = { ...stored, ...changes };
  if (!name || !items || (itemsVersion && !stored)) throw notFound('That checklist');
  if (itemsVersion && itemsVersion !== stored?.itemsVersion) {
    throw conflict('template_changed', 'Someone else has changed the items. Bring in their changes first.');
  }
  for (const other of await loadTemplates(work)) {
    const shared = other.id !== id && other.jobTypes.find((type) => jobTypes.includes(type));
    if (shared) throw invalidField('jobTypes', `“${other.name}” is already the checklist for ${shared}`);
  }
  const fields = { name, jobTypes: toJson(jobTypes), items: toJson(items) };
  const row = { id, dealershipId: work.dealership.id, ...fields };
  await work.db
    .insertInto('checklistTemplates')
    .values(row)
    .onConflict((existing) => existing.columns(['dealershipId', 'id']).doUpdateSet(fields))
    .execute();
  work.changed('settings');
  return toTemplate(row);
}
