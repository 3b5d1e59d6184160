import { useNavigation } from '@react-navigation/native';
import type { WaitingReport } from '@workshop/core/api/reports';
import { dotted } from '@workshop/core/jobs/words';
import { stageOf, waitInWords } from '@workshop/core/report/progress';
import { type Chase, nextChase } from '@workshop/core/report/waits';
import { callOutcomeWords } from '@workshop/core/report/words';
import { counted } from '@workshop/core/text/plural';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { Badge, Button, Card, Plate, Row, Text } from '../../components';
import { useMoney } from '../../contexts/useMoney';
import { useMinute } from '../../contexts/useTick';
import { ago } from './deliveryWords';
import { questionLook, stageLook } from './stageLook';

const CHASE_LABELS: Record<Chase, string> = { reply: 'Reply', text: 'Text the link', call: 'Log a call' };

export function WaitCard({ wait, onChase }: { wait: WaitingReport; onChase: (chase: Chase) => void }) {
  const navigation = useNavigation();
  const money = useMoney();
  const now = useMinute();
  const { questions, callRequest, lastCall, stoppedSince, ticked, reminder } = wait;
  const since = (moment: string) => waitInWords(now - Date.parse(moment));
  const chase = nextChase(wait);
  const look = chase === 'reply' ? questionLook : stageLook[stageOf(wait)];
  const said = callRequest?.text || questions[0]?.text;
  const unquoted = questions.length - (callRequest?.text ? 0 : 1);
  return (
    <Card
      stripe={stoppedSince ? 'urgent' : look.tone}
      onPress={() => navigation.navigate('Send', { jobId: wait.jobId })}
      actions={
        chase && (
          <Button
            compact
            variant="plain"
            label={CHASE_LABELS[chase]}
            aria-label={`${CHASE_LABELS[chase]}: ${vehicleLabel(wait)}`}
            onPress={() => onChase(chase)}
          />
        )
      }
    >
      <Row spread wrap>
        <Plate vehicle={wait} />
        <Text variant="strong" tabular>
          {wait.state === 'confirmed' ? 'Confirmed' : `${wait.from ? 'from ' : ''}${money(wait.total)}`}
        </Text>
      </Row>
      <Row spread wrap>
        <Text variant="small" tone="quiet">
          {dotted(wait.firstName, `waiting ${since(wait.waitingSince)}`)}
        </Text>
        <Badge {...look} />
      </Row>
      {stoppedSince && (
        <Text variant="label" tone="urgent">
          Technician stopped {ago(stoppedSince, now)}
        </Text>
      )}
      {ticked && <Text variant="label">{money(ticked)} ticked, not confirmed</Text>}
      {said ? (
        <Text variant="small" numberOfLines={3}>
          “{said}”
        </Text>
      ) : null}
      {[
        unquoted > 0 && `${counted(unquoted, 'more question')} to answer`,
        reminder === 'sent' && 'Reminded by e-mail',
        lastCall?.outcome &&
          dotted(`Rung ${ago(lastCall.at, now)}`, callOutcomeWords[lastCall.outcome], lastCall.text),
      ].map(
        (line) =>
          line && (
            <Text key={line} variant="small" tone="quiet" numberOfLines={2}>
              {line}
            </Text>
          ),
      )}
    </Card>
  );
}
