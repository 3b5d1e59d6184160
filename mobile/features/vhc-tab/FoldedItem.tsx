import type { VhcItem } from '@workshop/core/api/vhc-records';
import { Icon, Text, Touchable } from '../../components';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../styles';
import { dotted } from '@workshop/core/jobs/words';
import { useInspection } from '../vhc/inspection';
import { measured } from './itemWords';
import { statusLook } from '../vhc/statusLook';

/** An item that is OK, as one line that opens its card again. */
export function FoldedItem({ item }: { item: VhcItem }) {
  const actions = useInspection();
  const styles = useStyles();
  const state = dotted('OK', measured(item));
  return (
    <Touchable
      aria-label={`${item.label}: ${state}`}
      aria-expanded={false}
      onPress={() => actions.holdOpen(item, true)}
      style={styles.row}
    >
      <Icon name={statusLook.ok.icon} tone="ok" />
      <Text variant="small" grow>
        {item.label}
      </Text>
      <Text variant="label" tone="ok" tabular>
        {state}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colours.okTint,
  },
}));
