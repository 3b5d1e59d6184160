import type { BoardTechnician } from '@workshop/core/api/board';
import type { Span } from '@workshop/core/clock/corrections';
import { isOnJob } from '@workshop/core/jobs/lines';
import type { DayPlan } from '@workshop/core/jobs/queue';
import { counted } from '@workshop/core/text/plural';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text, Touchable } from '../../../components';
import { themedStyles } from '../../../styles';
import { useCalendar } from '../../due-time/ReadyBadge';
import { tenthsOfHours } from '../technicianState';
import { blocksOf } from './blocks';
import { BlockView } from './BlockView';
import { COLUMNS, ROW_HEIGHT } from './columns';
import { NowCell } from './NowCell';
import type { Carrier } from './useCarry';

interface Props {
  technician: BoardTechnician;
  plan: DayPlan;
  axis: Span;
  free: number | undefined;
  isToday: boolean;
  carrier: Carrier;
  onOpenTechnician: (techId: string) => void;
}

export function TechnicianRow({ technician, plan, axis, free, isToday, carrier, onOpenTechnician }: Props) {
  const styles = useStyles();
  const { id, displayName } = technician;
  const isTarget = useStore(carrier.carrying, ({ held }) => held?.to === id && held.from !== id);
  const { blocks, beyond } = blocksOf(technician, plan, axis, useCalendar());
  const over = free !== undefined && free < 0;
  const hours = free === undefined ? '–' : tenthsOfHours(Math.abs(free));
  return (
    <View role="group" aria-label={displayName} style={[styles.row, isTarget && styles.target]}>
      <Touchable onPress={() => onOpenTechnician(id)} style={[COLUMNS.name, styles.cell]}>
        <Text variant="label" numberOfLines={2}>
          {displayName}
        </Text>
      </Touchable>
      <View style={COLUMNS.now}>
        {isToday && (
          <NowCell
            technician={technician}
            jobs={plan.jobs.filter((job) => isOnJob(job, id))}
            now={plan.now}
          />
        )}
      </View>
      <View style={COLUMNS.day}>
        {blocks.map((block) => (
          <BlockView key={block.key} block={block} axis={axis} plan={plan} techId={id} carrier={carrier} />
        ))}
      </View>
      <View style={COLUMNS.free}>
        <Text variant={over ? 'label' : 'small'} tone={over ? 'urgent' : free ? 'text' : 'quiet'} tabular>
          {over ? `−${hours}` : hours}
        </Text>
        {beyond > 0 && (
          <Text variant="caption" tone="quiet">
            +{counted(beyond, 'job')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  target: { backgroundColor: colours.actionTint },
  cell: { alignSelf: 'stretch', justifyContent: 'center' },
}));
