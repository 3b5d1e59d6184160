import { useNavigation } from '@react-navigation/native';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { stageOf } from '@workshop/core/report/progress';
import { isSet, SET_ALL_ITEMS } from '@workshop/core/vhc/review';
import { quotedTotals } from '@workshop/core/vhc/findings';
import { StyleSheet } from 'react-native';
import { Badge, Button, Footer, Row, Text, Touchable, useKeyboardShown } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { space, TOUCH_TARGET } from '../../styles';
import { useMoney } from '../../contexts/useMoney';
import { SentButton } from '../report/SentButton';
import { stageLook } from '../report/stageLook';
import { isUnderWay, useQueuedSend } from '../report/useSend';
import { HandOverButton, MarkReviewedButton, SendBackButton } from '../review/ReviewButtons';
import { useHandingOver } from '../review/useHandingOver';
import { RecordVideoButton } from '../video/RecordVideoButton';
import { useInspection } from '../vhc/inspection';
import { nextStep, type NextStep } from './nextStep';

export function VhcFooter({ vhc }: { vhc: Vhc }) {
  const { goTo } = useInspection();
  const money = useMoney();
  const { user, dealership } = useProfile();
  const keyboardShown = useKeyboardShown();
  const queued = useQueuedSend(vhc.report);
  const handingOver = useHandingOver(vhc.report.jobId);
  // Above a keyboard there is room for the card or the footer, but not both.
  if (keyboardShown) return null;

  const { report, items } = vhc;
  const sending = isUnderWay(report, queued);
  const step = sending ? 'nothing' : nextStep(vhc, user.role, dealership.requireReview);
  const unset = items.filter((item) => !isSet(item));
  const quoted = quotedTotals(items);
  const inReview = report.state === 'ready' || report.state === 'reviewed';
  const controller = user.role === 'controller';
  return (
    <Footer>
      <Row spread style={styles.status}>
        {unset[0] ? (
          <SetAllItems left={unset.length} onPress={() => unset[0] && goTo(unset[0].id)} />
        ) : step === 'send' && !controller && !inReview ? (
          <HandOverButton report={report} style={styles.flush} />
        ) : step === 'nothing' && !sending ? (
          <Badge {...stageLook[stageOf(report)]} />
        ) : (
          <Text variant="small" tone="quiet">
            {sending ? 'Not sent yet' : readinessWords(vhc, handingOver)}
          </Text>
        )}
        <Text variant="small" tone="quiet" style={styles.quoted}>
          {quoted.from ? 'Quoted from ' : 'Quoted '}
          <Text variant="figure" tabular>
            {money(quoted.total)}
          </Text>
        </Text>
      </Row>
      <Row align="stretch">
        {controller && inReview ? (
          <SendBackButton report={report} />
        ) : (
          <RecordVideoButton jobId={report.jobId} />
        )}
        <MainAction step={step} vhc={vhc} />
      </Row>
    </Footer>
  );
}

function readinessWords({ report, items }: Vhc, handingOver: boolean) {
  if (handingOver) return 'Not handed over yet';
  if (report.state === 'reviewed') return 'Reviewed';
  return report.state === 'ready' ? 'In the review queue' : `All ${items.length} set`;
}

function SetAllItems({ left, onPress }: { left: number; onPress: () => void }) {
  return (
    <Touchable
      aria-label={`${SET_ALL_ITEMS}, ${left} left`}
      accessibilityHint="Goes to the first item that is not set"
      onPress={onPress}
      style={styles.setAll}
    >
      <Text variant="small" tone="quiet">
        {SET_ALL_ITEMS}
      </Text>
      <Text variant="label" tone="action">
        {` · ${left} left`}
      </Text>
    </Touchable>
  );
}

function MainAction({ step, vhc }: { step: NextStep; vhc: Vhc }) {
  const navigation = useNavigation();
  const openSend = () => navigation.navigate('Send', { jobId: vhc.report.jobId });
  switch (step) {
    case 'review':
      return <MarkReviewedButton vhc={vhc} />;
    case 'handOver':
      return <HandOverButton prominent report={vhc.report} />;
    case 'awaitReview':
      return <Button grow disabled label="Waiting for review" onPress={openSend} />;
    case 'nothing':
      return <SentButton vhc={vhc} />;
    default:
      return <Button grow disabled={step !== 'send'} label="Send to customer" onPress={openSend} />;
  }
}

const styles = StyleSheet.create({
  // The line is a full-size target, and takes the footer's padding to be so.
  status: { minHeight: TOUCH_TARGET, marginTop: -space.md, marginBottom: -space.sm },
  quoted: { flexShrink: 1, textAlign: 'right' },
  setAll: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  flush: { marginLeft: -space.md },
});
