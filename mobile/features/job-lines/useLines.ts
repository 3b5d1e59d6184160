import type { Job, JobLine } from '@workshop/core/api/jobs';
import { linesFor, runningLineOf } from '@workshop/core/clock/line-time';
import { techniciansOf } from '@workshop/core/clock/own-clock';
import { settle } from '@workshop/core/quote/pricing';
import { lineName } from '@workshop/core/report/offer';
import { toast } from '../../components';
import { useEnqueue, useMayCall, useProfile, useServerData } from '../../contexts/serverData';
import { editLine } from '../../services/clock/job-intents';
import { useChecklist, useChecklistEdits } from '../checklist/useChecklist';
import { useClocking } from '../clock/useClocking';

export interface ShownLine extends Pick<
  JobLine,
  'id' | 'description' | 'minutes' | 'workedSeconds' | 'done'
> {
  /** Left out for approved work. */
  planned?: JobLine;
  /** Whose it is, or who approved it. */
  note?: string;
}

/** For the middle of a sentence. */
export const nameOf = ({ planned, description }: ShownLine) =>
  planned ? `line ${planned.code}` : description;

function useApprovedWork(jobId: string) {
  const enabled = useMayCall('getVhc');
  const reports = useServerData('getVhc', { params: { id: jobId } }, { enabled }).data?.reports ?? [];
  const findings = reports.flatMap(({ findings, confirmedName }) =>
    // An amendment may have been asked for by someone else.
    findings.map((finding) => ({ ...finding, approver: finding.amendment ? null : confirmedName })),
  );
  const charged = settle(findings).lines.filter(({ free }) => !free);
  return charged.map(({ line, finding: { label, approver }, minutes }) => {
    const isRepeated = charged.some((other) => other.line !== line && other.line.name === line.name);
    const description = isRepeated ? `${lineName(line)} (${label})` : lineName(line);
    return { id: line.id, description, minutes, note: approver ? `approved by ${approver}` : 'approved' };
  });
}

/** The repair order's lines and then the approved work, with what can be done to them. */
export function useLines(job: Job) {
  const { user } = useProfile();
  const enqueue = useEnqueue();
  const clock = useClocking();
  const checklist = useChecklist(job.id).data;
  const { tick } = useChecklistEdits(job.id);
  const approvedWork = useApprovedWork(job.id);
  const taskOf = (id: string) => checklist?.find(({ key }) => key === id);
  const isShared = techniciansOf(job).length > 1;
  const whose = ({ techId, techName }: JobLine) =>
    techId === null ? 'Not allocated' : isShared && techId !== user.id ? (techName ?? undefined) : undefined;

  const lines: ShownLine[] = [
    ...job.lines.map((line) => ({ ...line, planned: line, note: whose(line) })),
    ...job.approvedLines.map((line) => ({
      ...line,
      minutes: 0,
      done: taskOf(line.id)?.done ?? false,
      note: checklist && !taskOf(line.id) ? 'no longer approved' : 'approved',
      ...approvedWork.find(({ id }) => id === line.id),
    })),
  ];
  const runningId = runningLineOf(job, user.id);
  const workOn = ({ id }: ShownLine) => clock(job, { type: 'on', lineId: id });
  const isLive = ({ id, planned }: ShownLine) => Boolean(planned ?? taskOf(id));

  /** Marking the running line done moves the clock on, so that finished work gathers no more time. */
  async function mark(line: ShownLine, done: boolean) {
    const task = taskOf(line.id);
    const saved = await (line.planned
      ? enqueue(editLine(job, line.planned, { done }))
      : task && tick(task, done));
    if (!saved || !done || line.id !== runningId) return;
    const theirs = linesFor(job.lines, user.id);
    const next = lines.find(
      (each) => each !== line && !each.done && (each.planned ? theirs.includes(each.planned) : isLive(each)),
    );
    if (!next) toast('Your lines are done. The clock runs until you clock off.');
    else if (await workOn(next)) toast(`Your clock has moved to ${nameOf(next)}`);
  }

  return { lines, runningId, isLive, workOn, mark };
}
