import { useTranslation } from 'react-i18next';
import { describeError } from '../api/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="cloud-offline-outline" title={t('loadFailed')} message={describeError(error)}>
      <Button label={t('tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
