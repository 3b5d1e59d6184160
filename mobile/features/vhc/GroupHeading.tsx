import { memo } from 'react';
import { View } from 'react-native';
import { Button, Text } from '../../components';
import { space, themedStyles } from '../../styles';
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
          <Button
            compact
            variant="link"
            tone="ok"
            icon={folded ? 'chevron-down' : 'chevron-up'}
            label={`${okCount} OK`}
            aria-label={`${okCount} OK, ${name}`}
            aria-expanded={!folded}
            onPress={() => actions.fold(name, !folded)}
            style={styles.finished}
          />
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
  finished: { backgroundColor: colours.okTint },
}));
