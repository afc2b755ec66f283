import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="warning-outline" title={t('crash.title')} message={t('crash.message')}>
      <Button label={t('tryAgain')} onPress={resetErrorBoundary} />
    </EmptyState>
  );
}

/** Reports a rendering error and offers to mount `children` again. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => crashReporter.recordError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
