import { renderPage } from '../shared/renderPage';
import { mdiClockOutline } from '@mdi/js';
import { Button } from '../shared/components/Button';
import { NarrowPage } from '../shared/components/NarrowPage';
import { StatusMessage } from '../shared/components/StatusMessage';
import { tCommon } from '../shared/localization';
import type { WebEnvironment } from '../shared/WebEnvironment';

/** A page function sends this in place of its own page, with a Refresh header that retries. */
export function startUnavailablePage(environment: WebEnvironment): void {
  renderPage(
    environment,
    <NarrowPage>
      <StatusMessage
        heading="h1"
        tone="warning"
        iconPath={mdiClockOutline}
        title={tCommon('unavailablePage.title')}
        description={tCommon('unavailablePage.description')}
      >
        <Button onClick={() => location.reload()}>{tCommon('retry')}</Button>
      </StatusMessage>
    </NarrowPage>,
  );
}
