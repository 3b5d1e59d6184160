import type { ReactNode } from 'react';
import { ErrorBoundary as Boundary, type FallbackProps } from 'react-error-boundary';
import { Button } from './Button';
import { Screen } from './Screen';
import { EmptyState, messageOf } from './States';
import { Text } from './Text';

function Crashed({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <EmptyState
        icon="warning-outline"
        tone="urgent"
        title="Something went wrong"
        message="Your clockings and saved changes are safe on this device."
      >
        <Button label="Try again" icon="refresh" onPress={resetErrorBoundary} />
        <Text selectable variant="caption" tone="quiet" centred>
          {messageOf(error)}
        </Text>
      </EmptyState>
    </Screen>
  );
}

export function ErrorBoundary({ children }: { children: ReactNode }) {
  return <Boundary FallbackComponent={Crashed}>{children}</Boundary>;
}
