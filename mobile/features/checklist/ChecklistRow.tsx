import type { ChecklistItem } from '@workshop/core/api/checklist';
import { type Ref } from 'react';
import { View } from 'react-native';
import { Badge, CheckRow, Divider, IconButton, Row, Text } from '../../components';
import { radius, space, themedStyles } from '../../styles';

interface Props {
  item: ChecklistItem;
  /** It is what stops the job from being completed. */
  blocking: boolean;
  readOnly: boolean;
  onTick: (item: ChecklistItem, done: boolean) => void;
  onOpen: (item: ChecklistItem) => void;
  ref?: Ref<View>;
}

function Requirement({ item, blocking }: Pick<Props, 'item' | 'blocking'>) {
  if (blocking) return <Badge label="Still to do" tone="urgent" icon="warning" />;
  if (item.notApplicable) return <Badge label="Not applicable" tone="quiet" icon="remove-circle" />;
  if (item.origin === 'approved') return <Badge label="Approved" tone="ok" icon="checkmark-circle" />;
  return item.mandatory ? <Badge label="Mandatory" tone="quiet" /> : null;
}

export function ChecklistRow({ item, blocking, readOnly, onTick, onOpen, ref }: Props) {
  const styles = useStyles();
  const notes = [...new Set([item.notApplicable, item.note])].filter(Boolean).join('\n');
  return (
    <View ref={ref} collapsable={false} style={[styles.row, blocking && styles.blocking]}>
      <CheckRow
        label={item.label}
        last
        value={item.done}
        disabled={readOnly}
        onChange={(done) => onTick(item, done)}
        right={
          <Row>
            <Requirement item={item} blocking={blocking} />
          </Row>
        }
        actions={
          !readOnly && (
            <IconButton
              icon="create-outline"
              tone="quiet"
              label={`Note on ${item.label}`}
              onPress={() => onOpen(item)}
            />
          )
        }
      />
      {/* Under the row, so that the tick box stays beside its label however long these are. */}
      {notes ? (
        <Text variant="small" tone="quiet" style={styles.notes}>
          {notes}
        </Text>
      ) : null}
      <Divider />
    </View>
  );
}

const TICK_BOX = 26;

const useStyles = themedStyles(({ colours }) => ({
  row: { marginHorizontal: -space.sm, paddingLeft: space.sm, borderRadius: radius.control },
  notes: { marginLeft: TICK_BOX + space.md, marginRight: space.sm, marginBottom: space.md },
  blocking: { backgroundColor: colours.urgentTint },
}));
