import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { maxWidth, radius, space, useTheme, type Tone } from '../styles';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon = 'file-tray-outline',
  tone = 'action',
  children,
}: EmptyProps) {
  const { colours } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: colours[`${tone}Tint`] }]}>
        <Icon name={icon} size={32} tone={tone} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" centred>
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" centred>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={useTheme().colours.action} />
      <Text tone="quiet">{label}…</Text>
    </View>
  );
}

/** The words to show for something that was thrown. */
export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

interface ErrorProps {
  error: unknown;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({ error, title = 'This could not be loaded', onRetry }: ErrorProps) {
  return (
    <EmptyState icon="alert-circle-outline" tone="urgent" title={title} message={messageOf(error)}>
      {onRetry && <Button label="Try again" icon="refresh" variant="plain" onPress={onRetry} />}
    </EmptyState>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even when stale; until there is any, its loading or error state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: maxWidth.form,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xxl,
  },
  disc: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  buttons: { minWidth: 200, gap: space.sm, marginTop: space.md },
});
