import type { FallbackProps } from 'react-error-boundary';
import { Button, EmptyState, Screen } from '../components/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen footer={<Button label="Back to the start" onPress={resetErrorBoundary} />}>
      <EmptyState
        icon="construct"
        title="Something went wrong"
        message="Everything you saved is safe. We get a note of where the app failed, with none of your details."
      />
    </Screen>
  );
}
