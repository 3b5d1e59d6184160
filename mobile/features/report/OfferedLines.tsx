import type { OfferedFinding, OfferedLine } from '@workshop/core/api/offer-records';
import { linesOffered, quotedFrom } from '@workshop/core/quote/pricing';
import { lineName } from '@workshop/core/report/offer';
import { lineDetail } from '@workshop/core/report/words';
import { Fragment } from 'react';
import { Row, Stack, Text } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useMoney } from '../../contexts/useMoney';
import { LinePrice } from './LinePrice';

const KINDS = [
  { kind: 'needed', heading: null },
  { kind: 'choice', heading: 'The customer chooses one' },
  { kind: 'extra', heading: 'Optional' },
] as const;

/** A finding's work and prices. `beside` is all the job's offered and approved work, which a line may overlap. */
export function OfferedLines({ finding, beside }: { finding: OfferedFinding; beside: OfferedLine[] }) {
  const money = useMoney();
  const { currency } = useProfile().dealership;
  const asOne = finding.lines.length > 1 && finding.lines.every(({ offeredAs }) => offeredAs === 'needed');
  return (
    <>
      {KINDS.map(({ kind, heading }) => {
        const lines = linesOffered(finding, kind);
        return (
          <Fragment key={kind}>
            {heading && lines.length > 0 && (
              <Text variant="label" tone="quiet">
                {heading}
              </Text>
            )}
            {lines.map((line) => {
              const remarks = lineDetail(line, beside, currency);
              return (
                <Row key={line.id}>
                  <Stack grow gap="none">
                    <Text>{lineName(line)}</Text>
                    {remarks ? (
                      <Text variant="small" tone="quiet">
                        {remarks}
                      </Text>
                    ) : null}
                  </Stack>
                  <LinePrice line={line} />
                </Row>
              );
            })}
          </Fragment>
        );
      })}
      {asOne && (
        <Row>
          <Text grow>Together</Text>
          <Text variant="strong" tabular>
            {money(quotedFrom([finding]).total)}
          </Text>
        </Row>
      )}
    </>
  );
}
