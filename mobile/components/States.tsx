import { Refusal } from '@workshop/core/api/answer';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { maxWidth, radius, space, useTheme, type Tone } from '../styles';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Notice } from './Notice';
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
  if (error instanceof Refusal && error.status === 404) {
    const message = `${error.message} It may have been removed, or given to someone else.`;
    return <EmptyState icon="help-circle-outline" title="Not here any more" message={message} />;
  }
  return (
    <EmptyState icon="alert-circle-outline" tone="urgent" title={title} message={messageOf(error)}>
      {onRetry && <Button label="Try again" icon="refresh" variant="plain" onPress={onRetry} />}
    </EmptyState>
  );
}

interface Read<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Says that one part of a screen is missing, so that it is not taken to be empty. */
export function LoadFailure({ query, part }: { query: Read<unknown>; part: string }) {
  if (query.data !== undefined || !query.error) return null;
  return (
    <Notice tone="recommended" title={`${part} could not be loaded`} message={messageOf(query.error)}>
      <Button compact variant="plain" icon="refresh" label="Try again" onPress={() => query.refetch()} />
    </Notice>
  );
}

interface LoadedProps<Data> {
  query: Read<Data>;
  /** Names what is loading, where it is only one part of the screen: "The notes". */
  part?: string;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even when stale; until there is any, its loading or error state. */
export function Loaded<Data>({ query, part, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingState />;
  return part ? (
    <LoadFailure query={query} part={part} />
  ) : (
    <ErrorState error={query.error} onRetry={query.refetch} />
  );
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
