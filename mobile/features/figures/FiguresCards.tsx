import type { Figures, Sales } from '@workshop/core/api/figures';
import { decimalHours, efficiency } from '@workshop/core/jobs/figures';
import { statusWords, type Severity } from '@workshop/core/vhc/findings';
import { Badge, Card, Divider, Ring, Row, Stack, Text, TONE_ICONS, useIsCramped } from '../../components';
import { useMoney } from '../../contexts/useMoney';

export const percentText = (percent?: number) => (percent === undefined ? '–' : `${percent}%`);

const hours = (seconds: number) => `${decimalHours(seconds)} h`;

export function FigureLine({ label, value }: { label: string; value: string | number }) {
  return (
    <Row spread>
      <Text variant="small" tone="quiet" grow>
        {label}
      </Text>
      <Text variant="strong" tabular>
        {value}
      </Text>
    </Row>
  );
}

export function HoursCard({ figures }: { figures: Figures }) {
  const percent = efficiency(figures);
  const tone = percent === undefined ? 'quiet' : percent >= 100 ? 'ok' : 'recommended';
  return (
    <Card grow aria-label="Hours">
      <Row gap="lg" wrap style={{ justifyContent: 'center' }}>
        <Ring value={Math.min((percent ?? 0) / 100, 1)} tone={tone} size={116}>
          <Text variant="heading" tone={tone} tabular maxFontSizeMultiplier={1.3}>
            {percentText(percent)}
          </Text>
          <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.3}>
            efficiency
          </Text>
        </Ring>
        <Stack gap="xs" grow style={{ minWidth: useIsCramped() ? '100%' : 150 }}>
          <FigureLine label="Allotted" value={hours(figures.allottedSeconds)} />
          <FigureLine label="Worked" value={hours(figures.workedSeconds)} />
          <FigureLine label="Jobs completed" value={figures.jobsCompleted} />
          <FigureLine label="VHCs completed" value={figures.vhcsCompleted} />
        </Stack>
      </Row>
      <Text variant="caption" tone="quiet">
        Efficiency = hours allotted ÷ hours worked. Hours count when a job is completed, shared by the minutes
        that each technician clocked.
      </Text>
    </Card>
  );
}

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
