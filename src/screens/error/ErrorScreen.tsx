import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorState onRetry={resetErrorBoundary} />
    </Screen>
  );
}
