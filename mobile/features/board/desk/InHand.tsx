import type { BoardTechnician } from '@workshop/core/api/board';
import { readyAt, withMove, type DayPlan } from '@workshop/core/jobs/queue';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Row, Text } from '../../../components';
import { radius, space, themedStyles } from '../../../styles';
import { ReadyAt } from '../../due-time/ReadyBadge';
import { COLUMNS, ROW_HEIGHT } from './columns';
import type { Carrier } from './useCarry';

interface Props {
  carrier: Carrier;
  technicians: BoardTechnician[];
  plan: DayPlan;
}

/** The job that is being moved, and when it would be ready if it were put down here. */
export function InHand({ carrier: { carrying, rows }, technicians, plan }: Props) {
  const styles = useStyles();
  const held = useStore(carrying, (state) => state.held);
  const name = technicians.find(({ id }) => id === held?.to)?.displayName ?? 'nobody';
  const place = held?.at
    ? {
        left: 0,
        top: held.at.y - ROW_HEIGHT,
        // It slides back as the pointer goes right, and so stays within the board.
        transform: [{ translateX: held.at.x }, { translateX: `${-100 * held.at.shareOfWidth}%` as const }],
      }
    : { right: COLUMNS.free.width, top: rows.indexOf(held?.to ?? null) * ROW_HEIGHT + space.xs };
  return (
    <View role="status" aria-live="polite" style={[StyleSheet.absoluteFill, styles.layer]}>
      {held && (
        <Row style={[styles.label, place]}>
          <Text variant="label" numberOfLines={1}>
            {vehicleLabel(held.job.vehicle)}
            {held.to !== held.from && ` to ${name}`}
          </Text>
          {held.to !== held.from && (
            <ReadyAt job={held.job} ready={readyAt(held.job.id, withMove(plan, held.job.id, held))} />
          )}
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  layer: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    height: 40,
    paddingHorizontal: space.md,
    borderWidth: 2,
    borderColor: colours.action,
    borderRadius: radius.control,
    backgroundColor: colours.card,
    boxShadow: `0 4px 12px ${colours.shadow}`,
  },
}));
