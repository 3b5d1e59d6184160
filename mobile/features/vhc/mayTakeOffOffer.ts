import type { QuoteLine, VhcReport } from '@workshop/core/api/vhc-records';
import { isOut } from '@workshop/core/report/progress';
import { confirm } from '../../components';

/** Taking work off the offer withdraws the link that shows it, which one stray tap must not do. */
export async function mayTakeOffOffer(report: VhcReport, lines: QuoteLine[]): Promise<boolean> {
  const shown = isOut(report) ? report.findings.flatMap((finding) => finding.lines) : [];
  const lost = lines.find(({ id }) => shown.some((line) => line.id === id));
  if (!lost) return true;
  return confirm({
    title: 'Withdraw the customer’s link?',
    message: `It offers “${lost.name}”. Without that work the link stops working, and you must send the health check again.`,
    confirmLabel: 'Withdraw the link',
    cancelLabel: 'Keep the work',
    danger: true,
  });
}
