import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import { isRoomConfused, reactionCountsDocumentSchema } from '@cuelight/domain/reactions';
import { Pill } from '../../shared/components/Banner';
import { useDocumentSnapshot } from '../../shared/hooks/useSnapshots';
import { ReactionCountList } from '../components/ReactionCountList';
import { usePresenter } from '../PresenterContext';
import { t } from '../translations';
import { useLiveSession } from './LiveSessionContext';

export function SlideReactions() {
  const { firestore } = usePresenter();
  const { session, slideIndex, metrics } = useLiveSession();
  const path = getSessionDocumentPath(session.id, 'reactionCounts', slideIndex);
  const counts = useDocumentSnapshot(firestore, path, reactionCountsDocumentSchema).data?.counts;
  if (!counts) return null;

  return (
    <div class="slide-console__reactions">
      <ReactionCountList counts={counts} />
      {metrics && isRoomConfused(counts.confused, metrics.audienceCount) && (
        <Pill tone="warning">{t('reactions.roomIsConfused')}</Pill>
      )}
    </div>
  );
}
