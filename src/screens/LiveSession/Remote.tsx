import type { Session } from '@cuelight/domain/sessions';
import { useEffect, useState } from 'react';

import { Screen } from '../../components/Screen';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useCachedSlides } from '../../hooks/useCachedSlides';
import { useWakeLock } from '../../hooks/useWakeLock';
import type { SessionRemote } from '../../services/live/SessionRemote';
import { getLocalSlideIndex, type SlidePosition } from '../../services/live/SlideSynchronizer';
import { usePollControls } from './polls/usePollControls';
import { RemoteBanners } from './RemoteBanners';
import { RemoteHeader } from './RemoteHeader';
import { RemoteLayout, type OverviewLayout } from './RemoteLayout';
import { RemotePanels, type PanelName } from './RemotePanels';
import { SessionHeading } from './SessionHeading';
import { RemoteSheets, type SheetName } from './sheets/RemoteSheets';
import { SlideButtons } from './slides/SlideButtons';
import { SlideInfoRow } from './slides/SlideInfoRow';
import { SlideStage } from './slides/SlideStage';
import { SpeakerNotes } from './slides/SpeakerNotes';

interface RemoteProps {
  remote: SessionRemote;
  session: Session;
  position: SlidePosition;
  isReconnecting: boolean;
  onEndPress: () => void;
}

export function Remote({ remote, session, position, isReconnecting, onEndPress }: RemoteProps) {
  const { haptics } = useDependencies();
  const deck = useCachedSlides(session);
  const pollControls = usePollControls(session, isReconnecting);
  const [panel, setPanel] = useState<PanelName>('polls');
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [isStageCollapsed, setIsStageCollapsed] = useState(false);
  const hasSlides = session.pageCount > 0;
  const slideIndex = getLocalSlideIndex(position);
  const speakerNotes = deck.slides?.[slideIndex]?.speakerNotes;
  const isTalk = session.mode === 'live';

  useEffect(() => remote.setSlides(deck.slides ?? []), [remote, deck.slides]);
  useWakeLock(isTalk);

  function completeMove(hasMoved: boolean) {
    if (hasMoved) {
      haptics.play('selection');
      pollControls.dismissFinishedRun();
    }
  }
  const moveBy = (slideCount: number) => completeMove(remote.moveBy(slideCount));

  const toggleNotesPanel = () => setPanel(panel === 'notes' ? 'polls' : 'notes');

  const renderSlides = ({ stageWidth, isStageSmall, showsFullNotes }: OverviewLayout) => (
    <>
      {!isStageCollapsed && (
        <SlideStage
          session={session}
          deck={deck}
          slideIndex={slideIndex}
          width={stageWidth}
          showsReactions={session.areReactionsEnabled && !isStageSmall}
          isReconnecting={isReconnecting}
          onMove={moveBy}
        />
      )}
      <SlideInfoRow
        session={session}
        deck={deck}
        slideIndex={slideIndex}
        showsReactions={session.areReactionsEnabled && isStageSmall}
        areNotesExpanded={panel === 'notes'}
        onNextSlidePress={() => setSheet('slides')}
        onNotesPress={showsFullNotes ? undefined : toggleNotesPanel}
      />
      {showsFullNotes && <SpeakerNotes key={slideIndex} text={speakerNotes} isInset={false} />}
    </>
  );

  return (
    <Screen width="full">
      <RemoteLayout
        header={
          <RemoteHeader
            session={session}
            slideIndex={slideIndex}
            onCodePress={() => setSheet('join')}
            onEndPress={onEndPress}
          />
        }
        banners={
          <RemoteBanners
            session={session}
            roomSlideIndex={position.confirmed.currentSlide}
            isReconnecting={isReconnecting}
          />
        }
        renderOverview={hasSlides ? renderSlides : () => <SessionHeading session={session} />}
        renderPanels={({ showsFullNotes }) => (
          <RemotePanels
            session={session}
            slideIndex={hasSlides ? slideIndex : null}
            speakerNotes={speakerNotes}
            pollControls={pollControls}
            isReconnecting={isReconnecting}
            panel={showsFullNotes && panel === 'notes' ? 'polls' : panel}
            onPanelChange={setPanel}
            onMenuPress={() => setSheet('menu')}
          />
        )}
        footer={
          hasSlides && (
            <SlideButtons slideIndex={slideIndex} pageCount={session.pageCount} onMove={moveBy} />
          )
        }
      />
      <RemoteSheets
        session={session}
        deck={deck}
        slideIndex={slideIndex}
        isReconnecting={isReconnecting}
        isStageCollapsed={isStageCollapsed}
        sheet={sheet}
        onSheetChange={setSheet}
        onStageCollapsedChange={setIsStageCollapsed}
        onSlideSelect={(index) => completeMove(remote.moveTo(index))}
      />
    </Screen>
  );
}
