import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge, Button, Icon, Text, Touchable, useColumn } from '../../components';
import { space, themedStyles, TOUCH_TARGET } from '../../styles';
import { useInspection } from '../vhc/inspection';
import { HEADING_HEIGHT } from '../vhc/listPlaces';
import { statusLook } from '../vhc/statusLook';
import type { HeadingRow, Row } from './useRows';

/** A group's heading in the list. While the group is pinned, its buttons are on the pinned heading. */
export function GroupHeading({ row }: { row: HeadingRow }) {
  const styles = useStyles();
  const pinned = useStore(useInspection().places.pinned, (key) => key === row.key);
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading" grow>
        {row.name}
      </Text>
      {!pinned && <GroupButtons row={row} />}
    </View>
  );
}

/**
 * Lies over the list's top. It is not one of React Native's sticky headers: they are moved without the layout
 * knowing, so on Android a press on their buttons seems to stray outside them, and is dropped.
 */
export function PinnedHeading({ rows }: { rows: Row[] }) {
  const styles = useStyles();
  const column = useColumn();
  const pinned = useStore(useInspection().places.pinned);
  const row = rows.find(({ key }) => key === pinned);
  if (row?.kind !== 'heading') return null;
  return (
    <View style={styles.overList}>
      <View style={[column, styles.letsTapsBy]}>
        <View style={styles.heading}>
          <Text aria-hidden variant="heading" grow>
            {row.name}
          </Text>
          <GroupButtons row={row} />
        </View>
      </View>
    </View>
  );
}

function GroupButtons({ row: { name, unsetIds, okCount, folded, undoIds } }: { row: HeadingRow }) {
  const actions = useInspection();
  const styles = useStyles();
  return (
    <>
      {undoIds && (
        <Button
          compact
          variant="link"
          label="Undo"
          aria-label={`Undo Rest OK, ${name}`}
          onPress={() => actions.restOk(name, undoIds, true)}
        />
      )}
      {unsetIds.length > 0 ? (
        <Button
          compact
          variant="plain"
          icon="checkmark-done"
          label="Rest OK"
          aria-label={`Rest OK, ${name}`}
          onPress={() => actions.restOk(name, unsetIds)}
        />
      ) : (
        okCount > 0 && (
          <Touchable
            aria-label={`${okCount} OK, ${name}`}
            aria-expanded={!folded}
            onPress={() => actions.fold(name, !folded)}
            style={styles.finished}
          >
            <Badge label={`${okCount} OK`} {...statusLook.ok} />
            <Icon name={folded ? 'chevron-down' : 'chevron-up'} tone="quiet" />
          </Touchable>
        )
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  heading: {
    minHeight: HEADING_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    // The margin leaves a desk's scroll bar clear of the pinned heading.
    marginHorizontal: space.lg,
    paddingHorizontal: space.gutter - space.lg,
    paddingVertical: space.xs,
    backgroundColor: colours.page,
  },
  overList: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  letsTapsBy: { pointerEvents: 'box-none' },
  finished: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
