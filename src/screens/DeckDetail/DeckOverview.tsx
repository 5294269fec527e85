import type { ConversionNotice, Deck } from '@cuelight/domain/decks';
import type { Poll } from '@cuelight/domain/polls';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { DetailHeading } from '../../components/library/DetailHeading';
import { ScrollingRow } from '../../components/ScrollingRow';
import { useDeckUpload } from '../../hooks/useDeckUpload';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../styles/designTokens';
import { ConversionCard } from './ConversionCard';
import { ConversionFailureCard } from './ConversionFailureCard';
import { UploadCard } from './UploadCard';

const NOTICE_ICONS: Record<ConversionNotice, IconName> = {
  animationsFlattened: 'animation-outline',
  embeddedVideosFlattened: 'video-off-outline',
  lowResolutionSlides: 'image-size-select-small',
  videoLinksDropped: 'link-off',
};
const WARNING_NOTICES: ConversionNotice[] = ['lowResolutionSlides', 'videoLinksDropped'];

interface ImportStatusProps {
  deck: Deck;
  onChooseFile: () => void;
  onCancelImport: () => void;
  onDelete: () => void;
}

interface DeckOverviewProps extends ImportStatusProps {
  polls: readonly Poll[];
  onAddPoll: () => void;
}

/** Everything above the slides: the title, the import's state, notices and shortcuts. */
export function DeckOverview({ polls, onAddPoll, ...statusProps }: DeckOverviewProps) {
  const { deck } = statusProps;
  const { t } = useTranslation('prepare');
  const { formatFileSize } = useFormatters();
  const navigation = useAppNavigation();
  const isReady = deck.status === 'ready';
  const detachedPollCount = polls.filter((poll) => poll.afterSlideIndex === null).length;

  const fileSize = formatFileSize(deck.fileSize);
  const fileFact = deck.sourceType ? `${deck.sourceType.toUpperCase()}, ${fileSize}` : fileSize;
  const facts = [
    ...(isReady ? [t('slideCount', { count: deck.pageCount })] : []),
    ...(polls.length > 0 ? [t('pollCount', { count: polls.length })] : []),
    fileFact,
  ];

  return (
    <>
      <DetailHeading title={deck.title} facts={facts} />
      {isReady && (
        <ScrollingRow>
          <Button
            variant="tinted"
            size="small"
            icon="plus"
            label={t('deck.addPollAfterSlide')}
            onPress={onAddPoll}
          />
          <Button
            variant="outline"
            size="small"
            icon="microphone-outline"
            label={t('deck.recordings')}
            onPress={() => navigation.navigate('RecordingList', { deckId: deck.id })}
          />
        </ScrollingRow>
      )}
      <View style={styles.sections}>
        <ImportStatus {...statusProps} />
        {deck.notices.map((notice) => (
          <Banner
            key={notice}
            isRounded
            tone={WARNING_NOTICES.includes(notice) ? 'warning' : 'neutral'}
            icon={NOTICE_ICONS[notice]}
            message={t(`notice.${notice}`)}
          />
        ))}
        {detachedPollCount > 0 && (
          <Banner
            isRounded
            tone="neutral"
            icon="poll"
            message={t('deck.detachedPolls', { count: detachedPollCount })}
            action={{
              label: t('deck.showPolls'),
              onPress: () => navigation.navigate('DeckPolls', { deckId: deck.id }),
            }}
          />
        )}
      </View>
    </>
  );
}

function ImportStatus({ deck, onChooseFile, onCancelImport, onDelete }: ImportStatusProps) {
  const upload = useDeckUpload(deck);
  const revision = deck.pendingRevision;

  switch (revision?.status) {
    case undefined:
      return null;
    case 'uploading':
      return <UploadCard upload={upload} onChooseFile={onChooseFile} onCancel={onCancelImport} />;
    case 'processing':
      return (
        <ConversionCard
          revision={revision}
          isReplacement={deck.revisionId !== null}
          onCancel={onCancelImport}
        />
      );
    case 'failed':
      return (
        <ConversionFailureCard
          deck={deck}
          error={revision.error ?? 'conversionFailed'}
          onChooseFile={onChooseFile}
          onDelete={onDelete}
        />
      );
  }
}

const styles = StyleSheet.create({
  sections: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
