// A page imports this module first: zod is configured before any schema is created, and the base
// styles precede those of the components.
import './configureZod';
import './styles/base.css';
import { mdiAlertCircleOutline } from '@mdi/js';
import { createContext, render, type ComponentChildren } from 'preact';
import { useContext, useErrorBoundary } from 'preact/hooks';
import { Button } from './components/Button';
import { NarrowPage } from './components/NarrowPage';
import { StatusMessage } from './components/StatusMessage';
import { language, tCommon } from './localization';
import type { WebEnvironment } from './WebEnvironment';

const EnvironmentContext = createContext<WebEnvironment | null>(null);

export function useEnvironment(): WebEnvironment {
  const environment = useContext(EnvironmentContext);
  if (!environment) throw new Error('useEnvironment was called outside renderPage');
  return environment;
}

export function PageFailure() {
  return (
    <NarrowPage>
      <StatusMessage
        heading="h1"
        tone="danger"
        iconPath={mdiAlertCircleOutline}
        title={tCommon('pageFailure.title')}
        description={tCommon('pageFailure.description')}
      >
        <Button onClick={() => location.reload()}>{tCommon('pageFailure.reload')}</Button>
      </StatusMessage>
    </NarrowPage>
  );
}

function ErrorBoundary({ children }: { children: ComponentChildren }) {
  const [error] = useErrorBoundary((cause) => console.error(cause));
  return error ? <PageFailure /> : <>{children}</>;
}

/** Replaces the content of the `#root` element with `page`. */
export function renderPage(environment: WebEnvironment, page: ComponentChildren): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('The page has no element with id "root"');
  document.documentElement.lang = language;
  rootElement.replaceChildren();
  render(
    <EnvironmentContext.Provider value={environment}>
      <ErrorBoundary>{page}</ErrorBoundary>
    </EnvironmentContext.Provider>,
    rootElement,
  );
}
