import type { Job } from '@workshop/core/api/jobs';
import type { VhcReport } from '@workshop/core/api/vhc-records';
import { agreedOutside } from '@workshop/core/report/offer';
import { stageOf } from '@workshop/core/report/progress';
import type { ReactNode } from 'react';
import { Badge, Card, Row, Text, useAddressBreaks } from '../../components';
import { useMinute } from '../../contexts/useTick';
import { useVhc } from '../vhc/useVhc';
import { deliveryLines, pageMeanwhile } from './deliveryWords';
import { stageLook } from './stageLook';
import { useQuoteWords } from './useQuoteWords';

interface Props {
  job: Job;
  report: VhcReport;
  /** Buttons. */
  children: ReactNode;
}

/** How far a report that is out has got. */
export function DeliveryCard({ job, report, children }: Props) {
  const quote = useQuoteWords();
  const agreed = agreedOutside(useVhc(job.id).data?.reports ?? [], report.id);
  const now = useMinute();
  const withBreaks = useAddressBreaks();
  const meanwhile = report.link && pageMeanwhile(report);
  const look = stageLook[stageOf(report)];
  return (
    <Card stripe={look.tone} aria-label="With the customer">
      <Row spread wrap>
        <Badge {...look} />
        {report.findings.length > 0 && (
          <Text variant="figure" tabular>
            {quote(report.findings, agreed)}
          </Text>
        )}
      </Row>
      <Text aria-live="polite">{withBreaks(deliveryLines(report, job.customerContact, now).join(' '))}</Text>
      {meanwhile ? (
        <Text variant="label" tone="recommended">
          {meanwhile}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
