import type { SkeletonLayout } from './Skeleton';
import { StatusPlaceholder } from './StatusPlaceholder';

interface LoadingOrErrorProps {
  error: unknown;
  onRetry: () => void;
  layout?: SkeletonLayout;
}

/** Stands in for data that has not arrived. */
export function LoadingOrError({ error, onRetry, layout }: LoadingOrErrorProps) {
  return error ? (
    <StatusPlaceholder status="error" error={error} onRetry={onRetry} />
  ) : (
    <StatusPlaceholder status="loading" layout={layout} />
  );
}
