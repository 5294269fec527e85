import { renderPage } from '../shared/renderPage';
import { linkStateSchema, type LinkState } from '@cuelight/domain/linkStates';
import { useState } from 'preact/hooks';
import { LinkNotFoundPage } from '../shared/components/LinkNotFoundPage';
import { readPageData } from '../shared/pageData';
import type { WebEnvironment } from '../shared/WebEnvironment';
import { EndedPage } from './pages/EndedPage';
import { JoinPage } from './pages/JoinPage';
import { SessionPage } from './pages/SessionPage';
import { SlideLinkPage, SlideUnavailablePage } from './pages/SlideLinkPage';
import { WaitingPage } from './pages/WaitingPage';
import './pages/pages.css';

function LinkPage({ initialState }: { initialState: LinkState }) {
  const [link, setLink] = useState(initialState);
  switch (link.kind) {
    case 'live':
      return <SessionPage link={link} />;
    case 'ended':
      return <EndedPage {...link} />;
    case 'slide':
      return <SlideLinkPage link={link} />;
    case 'slideUnavailable':
      return <SlideUnavailablePage code={link.code} />;
    case 'waiting':
      return <WaitingPage title={link.title} onLinkChange={setLink} />;
    case 'unknownCode':
      return <JoinPage unknownCode={location.pathname.split('/')[2]} />;
    case 'unknownLink':
      return <LinkNotFoundPage />;
  }
}

export function renderAudiencePage(environment: WebEnvironment): void {
  const linkState = readPageData(linkStateSchema);
  renderPage(environment, linkState ? <LinkPage initialState={linkState} /> : <JoinPage />);
}
