import type { Figures, Sales } from '@workshop/core/api/figures';
import { statusWords, type Severity } from '@workshop/core/vhc/findings';
import { Badge, Card, Divider, Row, Stack, Text, TONE_ICONS } from '../../components';
import { useMoney } from '../../contexts/useMoney';

const stages = { quoted: 'Quoted', approved: 'Approved', declined: 'Declined' };

function SalesRow({ severity, sales }: { severity: Severity; sales: Sales }) {
  const money = useMoney();
  return (
    <Stack gap="sm" role="group" aria-label={`${statusWords[severity]} work`}>
      <Row>
        <Badge label={statusWords[severity]} tone={severity} icon={TONE_ICONS[severity]} />
      </Row>
      <Row wrap>
        {Object.entries(stages).map(([stage, label]) => {
          const { count, total } = sales[stage as keyof Sales];
          return (
            <Stack key={stage} gap="none" style={{ flexGrow: 1, minWidth: '30%' }}>
              <Text variant="strong" tabular>
                {money(total)}
              </Text>
              <Text variant="caption" tone="quiet">{`${label} · ${count}`}</Text>
            </Stack>
          );
        })}
      </Row>
    </Stack>
  );
}

function SalesRows({ figures }: { figures: Figures }) {
  return (
    <>
      <SalesRow severity="urgent" sales={figures.urgent} />
      <Divider />
      <SalesRow severity="recommended" sales={figures.recommended} />
    </>
  );
}

export function SalesCard({ figures }: { figures: Figures }) {
  return (
    <Card grow aria-label="Extra work">
      <SalesRows figures={figures} />
      <Text variant="caption" tone="quiet">
        With VAT. A finding counts once, at its latest offer.
      </Text>
    </Card>
  );
}
