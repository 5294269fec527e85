import { mdiWifiOff } from '@mdi/js';
import type { ComponentChildren } from 'preact';
import { Banner } from '../shared/components/Banner';
import { Logo } from '../shared/components/Logo';
import { useDocumentTitle } from '../shared/hooks/useDocumentTitle';
import { tCommon } from '../shared/localization';

interface SessionLayoutProps {
  title: string;
  /** The right end of the top bar. */
  actions?: ComponentChildren;
  isConnectionLost?: boolean;
  /** The slide and its controls. Without it, `children` fill one centred column. */
  stage?: ComponentChildren;
  children: ComponentChildren;
}

/** web/audience.html repeats this markup for the first paint. */
export function SessionLayout(props: SessionLayoutProps) {
  useDocumentTitle(props.title);
  return (
    <div class="session">
      <header>
        <div class="top-bar">
          <Logo />
          <h1 dir="auto">{props.title}</h1>
          {props.actions}
        </div>
        {props.isConnectionLost && <ConnectionLostBanner isFullWidth />}
      </header>
      <main class="session__body">
        {props.stage && <div class="session__stage">{props.stage}</div>}
        <div class="session__panel">{props.children}</div>
      </main>
    </div>
  );
}

export function ConnectionLostBanner({ isFullWidth }: { isFullWidth?: boolean }) {
  return (
    <Banner tone="warning" iconPath={mdiWifiOff} isFullWidth={isFullWidth}>
      {tCommon('connectionLost')}
    </Banner>
  );
}
