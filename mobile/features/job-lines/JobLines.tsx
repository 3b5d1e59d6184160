import type { Job, JobLine } from '@workshop/core/api/jobs';
import { formatLength } from '@workshop/core/clock/countdown';
import { techniciansOf } from '@workshop/core/clock/own-clock';
import { payTypeNames, workSummary } from '@workshop/core/jobs/lines';
import { dotted } from '@workshop/core/jobs/words';
import { settle } from '@workshop/core/quote/pricing';
import { lineName } from '@workshop/core/report/offer';
import { MINUTE } from '@workshop/core/time/calendar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Sheet, Stack, Text, Touchable } from '../../components';
import { useProfile, useServerData } from '../../contexts/serverData';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../styles';

/** A job with one line has no list, as its clock card says all that there is. */
export const hasSeveralLines = ({ lines }: Job) => lines.length > 1;

export const PayTypeBadge = ({ payType }: Pick<JobLine, 'payType'>) =>
  payType === 'customer' ? null : <Badge label={payTypeNames[payType]} tone="action" />;

interface LineProps {
  code: string;
  description: string;
  detail: string;
  children?: ReactNode;
}

function Line({ code, description, detail, children }: LineProps) {
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.line}>
      <Text variant="label" tone="quiet" style={styles.code}>
        {code}
      </Text>
      <Stack grow gap="none">
        <Text variant="label">{description}</Text>
        <Text variant="small" tone="quiet">
          {detail}
        </Text>
      </Stack>
      {children}
    </View>
  );
}

function ApprovedLines({ jobId }: { jobId: string }) {
  const reports = useServerData('getVhc', { params: { id: jobId } }).data?.reports ?? [];
  const findings = reports.flatMap(({ findings, confirmedName }) =>
    // An amendment may have been asked for by someone else.
    findings.map((finding) => ({ ...finding, approver: finding.amendment ? null : confirmedName })),
  );
  const charged = settle(findings).lines.filter(({ free }) => !free);
  return charged.map(({ line, finding: { label, approver }, minutes }) => {
    const isRepeated = charged.some((other) => other.line !== line && other.line.name === line.name);
    const detail = dotted(
      isRepeated && label,
      minutes > 0 && formatLength(minutes * MINUTE),
      approver ? `approved by ${approver}` : 'approved',
    );
    return <Line key={line.id} code="+" description={lineName(line)} detail={detail} />;
  });
}

/** The repair order's lines, and then the work that the customer has approved. */
export function JobLines({ job }: { job: Job }) {
  const { user } = useProfile();
  const isShared = techniciansOf(job).length > 1;
  return (
    <Stack gap="sm" role="list" aria-label="Lines">
      {job.lines.map(({ id, code, description, minutes, payType, techId, techName }) => {
        const time = minutes > 0 ? formatLength(minutes * MINUTE) : 'No time yet';
        const who = techId === null ? 'Not allocated' : isShared && techId !== user.id && techName;
        return (
          <Line key={id} code={code} description={description} detail={dotted(time, who)}>
            <PayTypeBadge payType={payType} />
          </Line>
        );
      })}
      {user.role !== 'parts' && <ApprovedLines jobId={job.id} />}
    </Stack>
  );
}

/** Stands in for the lines while the clock is shrunk, so that none is overlooked. */
export function LinesSummary({ job }: { job: Job }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.summary}>
        <Text variant="small" numberOfLines={1} grow>
          {workSummary(job)}
        </Text>
        <Text variant="tag" tone="action">{`Show ${job.lines.length} lines`}</Text>
      </Touchable>
      <Sheet open={open} title="Lines" caption={`Job ${job.plannerRef}`} onClose={() => setOpen(false)}>
        <JobLines job={job} />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colours.card,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.control,
  },
  code: { minWidth: 14, maxWidth: '25%' },
  summary: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
}));
