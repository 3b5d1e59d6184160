import type { QuoteLine, VhcReport } from '@workshop/core/api/vhc-records';
import { isOut } from '@workshop/core/report/progress';
import { confirm } from '../../components';

/** Taking work off the offer stops the customer from approving it, which one stray tap must not do. */
export async function mayTakeOffOffer(report: VhcReport, lines: QuoteLine[]): Promise<boolean> {
  const shown = isOut(report) ? report.findings.flatMap((finding) => finding.lines) : [];
  const lost = lines.find(({ id }) => shown.some((line) => line.id === id));
  if (!lost) return true;
  return confirm({
    title: 'Change what was sent?',
    message: `The customer has been offered “${lost.name}”. Their page will say that this finding is being updated, until you send the change.`,
    confirmLabel: 'Change it',
    cancelLabel: 'Keep the work',
  });
}
