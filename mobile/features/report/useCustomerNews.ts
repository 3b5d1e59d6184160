import { toMinor } from '@workshop/core/quote/money';
import { stageOf } from '@workshop/core/report/progress';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useMoney } from '../../contexts/useMoney';
import { type Look, questionLook, stageLook } from './stageLook';

const AWAITED_WORDS = {
  not_passed_on: 'Link not passed on',
  unopened: 'Link not opened',
  opened: 'Link opened',
};

/** Where a job's quote stands with its customer, and whether that ends a pause for their authority. */
export function useCustomerNews(jobId: string): { look: Look; endsPause: boolean } | undefined {
  const money = useMoney();
  const enabled = useProfile().user.role !== 'parts';
  const overview = useServerData('getReportOverview', {}, { enabled }).data;
  const awaited = overview?.waiting.find(
    (report) => report.jobId === jobId && stageOf(report) !== 'confirmed',
  );
  if (awaited?.questions.length) return { look: questionLook, endsPause: false };
  if (awaited) {
    const stage = stageOf(awaited);
    const words: Partial<Record<typeof stage, string>> = AWAITED_WORDS;
    return { look: { ...stageLook[stage], label: words[stage] ?? stageLook[stage].label }, endsPause: false };
  }
  const answer = overview?.answers.find((report) => report.jobId === jobId);
  if (!answer) return undefined;
  const approved = answer.jobApproved ?? answer.approved;
  const workToday = toMinor(approved) > 0 || answer.taken.length > 0;
  const look: Look = workToday
    ? { ...stageLook.confirmed, label: `${money(approved)} approved` }
    : {
        label: toMinor(answer.jobLater) > 0 ? 'Approved for another visit' : 'No extra work',
        tone: 'quiet',
        icon: 'chatbubble-ellipses',
      };
  return { look, endsPause: answer.pausedForAuthority };
}
