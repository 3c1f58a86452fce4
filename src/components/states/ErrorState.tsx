import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isAccessError, isNetworkError } from '../../api/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** A failed load: offline, no longer available, or a server fault. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  if (isAccessError(error)) {
    return (
      <EmptyState
        scene="autumn"
        title={t('common.unavailable.title')}
        message={t('common.unavailable.message')}
      />
    );
  }
  const kind = isNetworkError(error) ? 'offline' : 'failed';
  return (
    <EmptyState
      scene="dusk"
      title={t(`common.${kind}.title`)}
      message={t(`common.${kind}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
