import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { LoadingOrError } from '../LoadingOrError';
import type { SkeletonLayout } from '../Skeleton';
import { StatusPlaceholder } from '../StatusPlaceholder';

interface MissingContentProps {
  isDeleted: boolean;
  deletedTitle: string;
  error: unknown;
  layout: SkeletonLayout;
  onRetry: () => void;
}

/** Stands in for a document that is loading, failed to load, or was deleted. */
export function MissingContent({
  isDeleted,
  deletedTitle,
  error,
  layout,
  onRetry,
}: MissingContentProps) {
  const { t } = useTranslation('prepare');
  const navigation = useAppNavigation();
  if (isDeleted) {
    return (
      <StatusPlaceholder
        status="empty"
        icon="trash-can-outline"
        tone="neutral"
        title={deletedTitle}
        primaryAction={{ label: t('library.goBack'), onPress: () => navigation.goBack() }}
      />
    );
  }
  return <LoadingOrError error={error} onRetry={onRetry} layout={layout} />;
}
