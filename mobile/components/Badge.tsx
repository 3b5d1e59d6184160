import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useFills, type Tone } from '../styles';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone = 'quiet', icon }: Props) {
  const fills = useFills();
  return (
    <Box style={[styles.badge, fills[`${tone}Tint`]]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
