import { memo } from 'react';
import { View } from 'react-native';
import { Badge, Button, Icon, Text, Touchable } from '../../components';
import { space, themedStyles, TOUCH_TARGET } from '../../styles';
import { HEADING_HEIGHT, useInspection } from './inspection';
import { statusLook } from './statusLook';
import type { Section } from './useSections';

export const GroupHeading = memo(function GroupHeading({ section }: { section: Section }) {
  const { name, unsetIds, okCount, folded, undoIds } = section;
  const actions = useInspection();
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
