import type { LibraryItem } from '../../../../src/services/library/libraryItems';
import { t } from '../translations';

export function describeLastUse({ lastUsedAt }: LibraryItem): string {
  return lastUsedAt === null
    ? t('library.neverUsed')
    : t('library.lastUsed', { date: new Date(lastUsedAt) });
}
