import type { LinePlace } from '@workshop/core/api/offer-records';
import type { ItemChanges, LineChanges, LineOptions, NewFinding, PricedWork } from '@workshop/core/api/vhc';
import type { QuoteLine, VhcItem, VhcReport } from '@workshop/core/api/vhc-records';
import { readingText } from '@workshop/core/vhc/measurement';
import { statusWords } from '@workshop/core/vhc/findings';
import { editedItem } from '@workshop/core/vhc/edits';
import type { PriceAsked, PriceRequest } from '@workshop/core/api/price-requests';
import type { Intent } from '../../services/outbox/action';

/** An action on a one-off finding waits for the finding itself to reach the server. */
const about = (item: VhcItem) => ({ jobId: item.jobId, needs: [item.id] });

function describeChanges(item: VhcItem, changes: ItemChanges): string {
  const { value, unit } = editedItem(item, changes);
  const { label, status, note } = changes;
  const measured = changes.value !== undefined || changes.readings !== undefined;
  return [
    label && `renamed “${label}”`,
    measured && (value === null ? 'measurement cleared' : `${readingText(value)} ${unit}`),
    status && statusWords[status],
    note !== undefined && (note ? `“${note}”` : 'note removed'),
  ]
    .filter(Boolean)
    .join(', ');
}

export const editItem = (item: VhcItem, changes: ItemChanges): Intent<'updateVhcItem'> => ({
  ...about(item),
  route: 'updateVhcItem',
  input: { params: { id: item.id }, body: changes },
  summary: `${item.label}: ${describeChanges(item, changes)}`,
});

export const restOk = (
  jobId: string,
  group: string,
  itemIds: string[],
  undo = false,
): Intent<'markRestOk'> => ({
  jobId,
  route: 'markRestOk',
  input: { params: { id: jobId }, body: { itemIds, undo } },
  summary: `${group}: ${undo ? 'undo “Rest OK”' : 'Rest OK'}`,
});

export const addFinding = (jobId: string, id: string, finding: NewFinding): Intent<'addFinding'> => ({
  jobId,
  route: 'addFinding',
  input: { params: { id: jobId }, body: { ...finding, id } },
  summary: `New finding: ${finding.label}${finding.note ? `, “${finding.note}”` : ''}`,
  creates: id,
});

export const removeFinding = (item: VhcItem): Intent<'removeFinding'> => ({
  ...about(item),
  route: 'removeFinding',
  input: { params: { id: item.id } },
  summary: `Remove the finding “${item.label}”`,
});

export const addLine = (
  item: VhcItem,
  line: LineOptions & LinePlace & { id: string; menuItemId: string; shown: PricedWork },
): Intent<'addQuoteLine'> => ({
  ...about(item),
  route: 'addQuoteLine',
  input: { body: { ...line, vhcItemId: item.id } },
  summary: `${item.label}: quote “${line.shown.name}”`,
  creates: line.id,
});

export const changeLine = (
  item: VhcItem,
  line: QuoteLine,
  changes: LineChanges,
): Intent<'updateQuoteLine'> => ({
  jobId: item.jobId,
  route: 'updateQuoteLine',
  input: { params: { id: line.id }, body: changes },
  summary: `${item.label}: change “${line.name}”`,
  needs: [item.id, line.id],
});

export const removeLine = (item: VhcItem, line: QuoteLine): Intent<'removeQuoteLine'> => ({
  jobId: item.jobId,
  route: 'removeQuoteLine',
  input: { params: { id: line.id } },
  summary: `${item.label}: remove “${line.name}”`,
  needs: [item.id, line.id],
});

export const askPrice = (item: VhcItem, request: PriceAsked & { id: string }): Intent<'askPrice'> => ({
  ...about(item),
  route: 'askPrice',
  input: { body: { ...request, vhcItemId: item.id } },
  summary: `${item.label}: price for “${request.note}”`,
  creates: request.id,
});

export const withdrawPriceRequest = (
  item: VhcItem,
  request: PriceRequest,
): Intent<'withdrawPriceRequest'> => ({
  jobId: item.jobId,
  route: 'withdrawPriceRequest',
  input: { params: { id: request.id } },
  summary: `${item.label}: price for “${request.note}” no longer needed`,
  needs: [item.id, request.id],
});

/** `after` holds the job's unsent photos, which travel in another lane, so that the controller sees them too. */
export const handOver = (report: VhcReport, after: string[]): Intent<'handOverVhc'> => ({
  jobId: report.jobId,
  route: 'handOverVhc',
  input: { params: { id: report.id } },
  summary: 'Hand the health check over for review',
  needs: after,
});
