import type { ChecklistTemplate } from '@workshop/core/api/checklist';
import { fromJson, toJson } from '../../platform/database/columns';
import { invalidField } from '../../platform/refusals';
import type { Work } from '../../platform/work';

export async function loadTemplates({ db, dealership }: Work): Promise<ChecklistTemplate[]> {
  const rows = await db
    .selectFrom('checklistTemplates')
    .selectAll()
    .where('dealershipId', '=', dealership.id)
    .orderBy('name')
    .execute();
  return rows.map((row) => ({ ...row, jobTypes: fromJson(row.jobTypes), items: fromJson(row.items) }));
}

export async function saveTemplate(
  work: Work,
  template: Omit<ChecklistTemplate, 'dealershipId'>,
): Promise<ChecklistTemplate> {
  for (const other of await loadTemplates(work)) {
    const shared =
      other.id !== template.id && other.jobTypes.find((type) => template.jobTypes.includes(type));
    if (shared) throw invalidField('jobTypes', `“${other.name}” is already the checklist for ${shared}`);
  }
  const fields = { name: template.name, jobTypes: toJson(template.jobTypes), items: toJson(template.items) };
  await work.db
    .insertInto('checklistTemplates')
    .values({ id: template.id, dealershipId: work.dealership.id, ...fields })
    .onConflict((existing) => existing.columns(['dealershipId', 'id']).doUpdateSet(fields))
    .execute();
  work.changed('settings');
  return { ...template, dealershipId: work.dealership.id };
}
