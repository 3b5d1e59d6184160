import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Badge, Button, Icon, Text } from '../../components';
import { pressedLook, space, themedStyles, TOUCH_TARGET } from '../../styles';
import { statusLook } from './statusLook';
import type { GroupActions } from './useGroups';

export const HEADING_HEIGHT = 60;

interface Props {
  name: string;
  /** Joined by spaces, so that the heading renders again only when they change. */
  unsetIds: string;
  okCount: number;
  folded: boolean;
  /** The items that the latest "Rest OK" set, if it was this group's. */
  undoIds?: string[];
  actions: GroupActions;
}

export const GroupHeading = memo(function GroupHeading(props: Props) {
  const { name, unsetIds, okCount, folded, undoIds, actions } = props;
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading" grow>
        {name}
      </Text>
      {undoIds && (
        <Button
          compact
          variant="link"
          label="Undo"
          aria-label={`Undo Rest OK, ${name}`}
          onPress={() => actions.undo(name, undoIds)}
        />
      )}
      {unsetIds ? (
        <Button
          compact
          variant="plain"
          icon="checkmark-done"
          label="Rest OK"
          aria-label={`Rest OK, ${name}`}
          onPress={() => actions.restOk(name, unsetIds.split(' '))}
        />
      ) : (
        okCount > 0 && (
          <Pressable
            role="button"
            aria-label={`${okCount} OK, ${name}`}
            aria-expanded={!folded}
            onPress={() => actions.fold(name, !folded)}
            style={({ pressed }) => [styles.finished, pressed && pressedLook]}
          >
            <Badge label={`${okCount} OK`} {...statusLook.ok} />
            <Icon name={folded ? 'chevron-down' : 'chevron-up'} tone="quiet" />
          </Pressable>
        )
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  heading: {
    minHeight: HEADING_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    backgroundColor: colours.page,
  },
  finished: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
