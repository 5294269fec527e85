import { deckSchema } from '@cuelight/domain/decks';
import { pollSetSchema } from '@cuelight/domain/polls';
import { sessionSchema } from '@cuelight/domain/sessions';
import { mdiMagnify, mdiPresentation } from '@mdi/js';
import { useState } from 'preact/hooks';
import {
  filterLibraryItems,
  type LibraryTab,
} from '../../../../src/services/library/filterLibraryItems';
import {
  isDeck,
  sortLibraryItems,
  type LibraryItem,
} from '../../../../src/services/library/libraryItems';
import {
  createDecksQuery,
  createStandalonePollSetsQuery,
} from '../../../../src/services/library/libraryQueries';
import { createLiveSessionsQuery } from '../../../../src/services/live/sessionQueries';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { StatusMessage } from '../../shared/components/StatusMessage';
import { LoadingOrError } from '../components/LoadingOrError';
import { PageLayout } from '../components/PageLayout';
import { usePagination } from '../components/usePagination';
import { usePresenter } from '../PresenterContext';
import { t } from '../translations';
import { useLiveQuery } from '../useLiveQuery';
import { DeckRow } from './DeckRow';
import { DropZone } from './DropZone';
import { PollSetRow } from './PollSetRow';
import { useDeckImport, type DeckImport } from './useDeckImport';
import './library.css';

const PAGE_SIZE = 50;
const TABS: LibraryTab[] = ['all', 'decks', 'pollSets'];

export function LibraryView() {
  const { firestore, profile } = usePresenter();
  const decks = useLiveQuery(createDecksQuery(firestore, profile.id), deckSchema);
  const pollSets = useLiveQuery(
    createStandalonePollSetsQuery(firestore, profile.id),
    pollSetSchema,
  );
  const deckImport = useDeckImport();
  const { maxDeckCount } = deckImport.limits;

  return (
    <PageLayout section="library" title={t('library.title')}>
      <div class="page__heading">
        <h1>{t('library.title')}</h1>
        {decks.data && Number.isFinite(maxDeckCount) && (
          <p class="caption">
            {t('library.freePlanUsage', { deckCount: decks.data.length, maxDeckCount })}
          </p>
        )}
      </div>
      <DropZone deckImport={deckImport} />
      {decks.data && pollSets.data ? (
        <LibraryList items={[...decks.data, ...pollSets.data]} deckImport={deckImport} />
      ) : (
        <LoadingOrError error={decks.error ?? pollSets.error} />
      )}
    </PageLayout>
  );
}

function LibraryList({ items, deckImport }: { items: LibraryItem[]; deckImport: DeckImport }) {
  const { firestore, profile } = usePresenter();
  const liveSessions = useLiveQuery(createLiveSessionsQuery(firestore, profile.id), sessionSchema);
  const [tab, setTab] = useState<LibraryTab>('all');
  const [searchText, setSearchText] = useState('');
  const { maxRowCount, moreButton } = usePagination(PAGE_SIZE);
  const matchingItems = filterLibraryItems(sortLibraryItems(items), tab, searchText);

  function renderRow(item: LibraryItem) {
    const liveSession = liveSessions.data?.find(({ pollSetId }) => pollSetId === item.id);
    return isDeck(item) ? (
      <DeckRow key={item.id} deck={item} liveSession={liveSession} deckImport={deckImport} />
    ) : (
      <PollSetRow key={item.id} pollSet={item} liveSession={liveSession} />
    );
  }

  if (items.length === 0) {
    return (
      <StatusMessage
        iconPath={mdiPresentation}
        title={t('library.emptyTitle')}
        description={t('library.emptyMessage')}
      />
    );
  }
  return (
    <div class="stack stack--tight">
      <div class="library-filters">
        <SegmentedControl
          label={t('library.filterLabel')}
          options={TABS.map((value) => ({ value, label: t(`library.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <input
          class="field__control"
          type="search"
          dir="auto"
          aria-label={t('library.search')}
          placeholder={t('library.search')}
          value={searchText}
          onInput={(event) => setSearchText(event.currentTarget.value)}
        />
      </div>
      {matchingItems.length === 0 ? (
        <StatusMessage
          tone="neutral"
          iconPath={mdiMagnify}
          title={t('library.noMatchTitle')}
          description={t('library.noMatchMessage')}
        />
      ) : (
        <ul class="plain-list" aria-label={t('library.title')}>
          {matchingItems.slice(0, maxRowCount).map(renderRow)}
        </ul>
      )}
      {matchingItems.length > maxRowCount && moreButton}
    </div>
  );
}
