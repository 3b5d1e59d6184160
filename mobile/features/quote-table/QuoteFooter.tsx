import { useNavigation } from '@react-navigation/native';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { formatLength } from '@workshop/core/clock/countdown';
import { dotted } from '@workshop/core/jobs/words';
import { addUp, quotedFrom } from '@workshop/core/quote/pricing';
import { revisionOf } from '@workshop/core/report/offer';
import { MINUTE } from '@workshop/core/time/calendar';
import { allSet } from '@workshop/core/vhc/review';
import { Button, Footer, Row, Stack, Text, useIsWide } from '../../components';
import { useActions, useCommand } from '../../contexts/serverData';
import { useIsOnline } from '../../contexts/session';
import { useMoney } from '../../contexts/useMoney';
import { ReadyIf } from '../due-time/ReadyBadge';
import { PricedTooLate, UnpricedWarning } from '../price-requests/PriceNotices';
import { SentButton } from '../report/SentButton';
import { useSendPlan } from '../report/useSendPlan';
import { SendBackButton } from '../review/ReviewButtons';

export function QuoteFooter({ vhc }: { vhc: Vhc }) {
  const { report, items } = vhc;
  const { jobId } = report;
  const navigation = useNavigation();
  const money = useMoney();
  const wide = useIsWide();
  const online = useIsOnline();
  const { offer, agreed, canSend, videoOnItsWay } = useSendPlan(vhc);
  const saving = useActions((action) => action.jobId === jobId && action.state === 'waiting').length > 0;
  const openSend = () => navigation.navigate('Send', { jobId });
  // It names what was on the screen, so a change that has only just arrived is never sent unseen.
  const send = useCommand(
    (call, revision: number) =>
      call('reviewAndSendVhc', {
        params: { id: report.id },
        body: { revision, videoId: vhc.video?.id ?? null, waitForVideo: videoOnItsWay },
      }),
    { onSuccess: openSend },
  );

  const { total, lines, from } = quotedFrom(offer.findings, agreed);
  const { minutes, total: today } = addUp(lines.filter(({ line }) => line.availability === 'today'));
  const finished = allSet(items);
  const adds = dotted(
    `Adds ${minutes > 0 ? formatLength(minutes * MINUTE) : 'no time'} today`,
    total > today && `${money(total - today)} is for another visit`,
  );
  const Bar = wide ? Row : Stack;
  return (
    <Footer spread>
      {canSend && finished && <UnpricedWarning vhc={vhc} />}
      <PricedTooLate vhc={vhc} />
      <Bar gap="sm">
        <Row wrap grow={wide} align="baseline">
          <Text variant="heading" tabular>{`${from ? 'From ' : ''}${money(total)}`}</Text>
          <Text variant="small" tone={finished ? 'quiet' : 'recommended'}>
            {finished ? adds : 'The health check is not finished yet'}
          </Text>
          {minutes > 0 && <ReadyIf jobId={jobId} minutes={minutes} lead="If approved" />}
        </Row>
        {canSend ? (
          <>
            <Row>
              {(report.state === 'ready' || report.state === 'reviewed') && (
                <SendBackButton report={report} />
              )}
              <Button grow variant="plain" label="Preview" onPress={openSend} />
            </Row>
            <Button
              label={
                videoOnItsWay ? 'Mark reviewed and send when the video is ready' : 'Mark reviewed and send'
              }
              disabled={!finished}
              busy={send.isPending || (saving && online)}
              onPress={() => send.mutate(revisionOf(offer))}
            />
          </>
        ) : (
          <Row>
            <SentButton vhc={vhc} />
          </Row>
        )}
      </Bar>
    </Footer>
  );
}
