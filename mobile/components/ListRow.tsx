import type { ReactNode } from 'react';
import { View } from 'react-native';
import { pressedLook, space, themedStyles, type Tone } from '../styles';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Row } from './Layout';
import { Text } from './Text';
import { useIsCramped } from './useRoom';

interface ListRowProps extends Omit<TouchableProps, 'style' | 'children' | 'onPress'> {
  title: string;
  detail?: string | null;
  icon?: IconName;
  iconTone?: Tone;
  /** Shown at the end and pressed with the row: a price or a badge. A pressable row has a chevron otherwise. */
  right?: ReactNode;
  /** Buttons of the row's own, outside its pressable part. */
  actions?: ReactNode;
  onPress?: () => void;
  /** Leaves out the line underneath. */
  last?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  iconTone = 'quiet',
  right,
  actions,
  onPress,
  last,
  ...rest
}: ListRowProps) {
  const styles = useStyles();
  const stacked = useIsCramped() && rest.role !== 'switch';
  const content = (
    <>
      {icon && <Icon name={icon} size={26} tone={iconTone} />}
      <View style={styles.words}>
        <Text variant={rest.role ? 'body' : 'strong'}>{title}</Text>
        {detail ? (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
        {stacked && right ? (
          <Row wrap spread>
            {right}
          </Row>
        ) : null}
      </View>
      {stacked ? null : right}
      {right == null && onPress && !rest.role && !actions && <Icon name="chevron-forward" tone="quiet" />}
    </>
  );
  return (
    <View style={[styles.row, !last && styles.lined]}>
      {onPress ? (
        <Touchable {...rest} onPress={onPress} style={[styles.main, rest.disabled && pressedLook]}>
          {content}
        </Touchable>
      ) : (
        <View testID={rest.testID} style={styles.main}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}

interface ToggleProps extends Pick<ListRowProps, 'detail' | 'right' | 'actions' | 'last'> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function CheckRow({ label, value, onChange, ...rest }: ToggleProps) {
  return (
    <ListRow
      {...rest}
      role="checkbox"
      aria-checked={value}
      title={label}
      icon={value ? 'checkbox' : 'square-outline'}
      iconTone={value ? 'ok' : 'quiet'}
      onPress={() => onChange(!value)}
    />
  );
}

export function SwitchRow({ label, value, onChange, ...rest }: Omit<ToggleProps, 'right'>) {
  const styles = useStyles();
  return (
    <ListRow
      {...rest}
      role="switch"
      aria-checked={value}
      title={label}
      onPress={() => onChange(!value)}
      // Drawn, because the whole row is the control: a native switch inside it would be a second one.
      right={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  lined: { borderBottomWidth: 1, borderColor: colours.line },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colours.quiet },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.action },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colours.page },
}));
