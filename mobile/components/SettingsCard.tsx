import type { ComponentProps, ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useTheme } from '../styles';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useIsWide } from './useRoom';

interface Props {
  title: string;
  sentence: string;
  icon?: IconName;
  button?: ComponentProps<typeof Button>;
  danger?: boolean;
  grow?: boolean;
  /** Shown between the sentence and the button. */
  children?: ReactNode;
}

const DESK_BUTTON = { alignSelf: 'flex-start', minWidth: 200 } as const;

export function SettingsCard({ title, sentence, icon, button, danger, grow, children }: Props) {
  const { colours } = useTheme();
  const style = useIsWide() && DESK_BUTTON;
  return (
    <Card
      grow={grow}
      style={danger && { borderColor: colours.urgent }}
      actions={button && <Button compact variant={danger ? 'danger' : 'plain'} style={style} {...button} />}
    >
      <Row>
        {icon && <Icon name={icon} size={22} tone={danger ? 'urgent' : 'action'} />}
        <Text role="heading" aria-level={2} variant="strong" tone={danger ? 'urgent' : 'text'} grow>
          {title}
        </Text>
      </Row>
      <Text variant="small" tone="quiet">
        {sentence}
      </Text>
      {children}
    </Card>
  );
}

/** Explains a denied permission and leads to where it can be allowed. A browser has no link to its settings. */
export function PermissionCard({ sentence, ...props }: Omit<Props, 'button' | 'danger'>) {
  if (Platform.OS === 'web') {
    return (
      <SettingsCard
        {...props}
        sentence={`${sentence} Allow access in your browser’s settings for this site.`}
      />
    );
  }
  return (
    <SettingsCard
      {...props}
      sentence={sentence}
      button={{ label: 'Open Settings', icon: 'settings-outline', onPress: () => Linking.openSettings() }}
    />
  );
}
