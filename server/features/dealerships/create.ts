import { randomUUID } from 'node:crypto';
import type { Dealership, User } from '@workshop/core/api/accounts';
import { USUAL_HOURS, USUAL_REMINDER_MINUTES } from '@workshop/core/api/working-hours';
import { defaultVhcTemplate } from '@workshop/core/vhc/default-template';
import { toMinorOrNull } from '@workshop/core/quote/money';
import { toFlag, toJson } from '../../platform/database/columns';
import { toUser } from '../../platform/accounts';
import { invalidField } from '../../platform/refusals';
import type { Services } from '../../platform/services';
import { transact, type Work } from '../../platform/work';
import { defaultChecklistTemplates } from '../checklist/default-templates';
import { saveTemplate } from '../checklist/templates';
import { addTemplateVersion } from '../vhc/template';

/** Makes a dealership with its default templates. `fill` runs in the same transaction, to add its first staff. */
export function createDealership<Result>(
  services: Services,
  given: Pick<Dealership, 'name'> & Partial<Dealership>,
  fill: (work: Work) => Promise<Result>,
): Promise<Result> {
  const dealership: Dealership = {
    id: randomUUID(),
    phone: '',
    currency: 'GBP',
    timeZone: 'Europe/London',
    vatPercent: 20,
    pricesIncludeVat: true,
    labourRate: null,
    requireReview: false,
    dateOrder: 'unset',
    vhcRequiredFor: [],
    workingHours: USUAL_HOURS,
    remindAfterMinutes: USUAL_REMINDER_MINUTES,
    logoId: null,
    introClipId: null,
    outroClipId: null,
    ...given,
  };
  return transact(services, { dealership }, async (work) => {
    const { pricesIncludeVat, requireReview } = dealership;
    await work.db
      .insertInto('dealerships')
      .values({
        ...dealership,
        vhcRequiredFor: toJson(dealership.vhcRequiredFor),
        workingHours: toJson(dealership.workingHours),
        pricesIncludeVat: toFlag(pricesIncludeVat),
        labourRate: toMinorOrNull(dealership.labourRate),
        requireReview: toFlag(requireReview),
      })
      .execute();
    await addTemplateVersion(work, defaultVhcTemplate);
    for (const template of defaultChecklistTemplates) await saveTemplate(work, template);
    return fill(work);
  });
}

export async function createUser(
  { db, dealership }: Work,
  fields: Pick<User, 'role' | 'displayName' | 'email'> & {
    passwordHash: string;
    plannerCode?: string | null;
  },
): Promise<User> {
  const row = await db
    .insertInto('users')
    .values({ id: randomUUID(), dealershipId: dealership.id, active: 1, ...fields })
    .onConflict((existing) => existing.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw invalidField('email', 'That e-mail address already has an account');
  return toUser(row);
}
