import { useState } from 'preact/hooks';
import { Button } from '../../shared/components/Button';
import { t } from '../translations';

/** How many rows of a long list to render, and the button that adds `pageSize` more. */
export function usePagination(pageSize: number) {
  const [maxRowCount, setMaxRowCount] = useState(pageSize);
  const moreButton = (
    <Button variant="plain" onClick={() => setMaxRowCount(maxRowCount + pageSize)}>
      {t('showMore')}
    </Button>
  );
  return { maxRowCount, moreButton };
}
