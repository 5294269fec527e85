import { mdiLinkVariantOff } from '@mdi/js';
import { useDocumentTitle } from '../hooks/useDocumentTitle';
import { tCommon } from '../localization';
import { LinkButton } from './Button';
import { NarrowPage } from './NarrowPage';
import { StatusMessage } from './StatusMessage';

export function LinkNotFoundPage() {
  useDocumentTitle(tCommon('notFound.title'));
  return (
    <NarrowPage>
      <StatusMessage
        heading="h1"
        tone="neutral"
        iconPath={mdiLinkVariantOff}
        title={tCommon('notFound.title')}
        description={tCommon('notFound.description')}
      >
        <LinkButton href="/">{tCommon('notFound.enterCode')}</LinkButton>
      </StatusMessage>
    </NarrowPage>
  );
}
