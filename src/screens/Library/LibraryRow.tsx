import type { Deck } from '@cuelight/domain/decks';
import { THUMBNAIL_WIDTH } from '@cuelight/domain/mediaPaths';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { CONVERSION_ERROR_ICONS } from '../../components/library/conversionErrorIcons';
import { ListRow } from '../../components/ListRow';
import { SlideImage } from '../../components/SlideImage';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { isDeck, type LibraryItem } from '../../services/library/libraryItems';
import { DeckStatusPill } from './DeckStatusPill';

interface LibraryRowProps {
  item: LibraryItem;
  onOpen: (item: LibraryItem) => void;
  onShowActions: (item: LibraryItem) => void;
}

export const LibraryRow = memo(function LibraryRow({
  item,
  onOpen,
  onShowActions,
}: LibraryRowProps) {
  const { t } = useTranslation('prepare');
  return (
    <ListRow
      title={item.title}
      subtitle={useSubtitle(item)}
      leading={
        isDeck(item) ? <DeckCover deck={item} /> : <IconTile icon="poll" style={styles.cover} />
      }
      trailing={
        <IconButton
          icon="dots-horizontal"
          label={t('library.itemActions', { title: item.title })}
          color="mutedText"
          size={20}
          onPress={() => onShowActions(item)}
          style={styles.actionsButton}
        />
      }
      onPress={() => onOpen(item)}
      onLongPress={() => onShowActions(item)}
      testID="library-row"
    >
      {isDeck(item) && <DeckStatusPill deck={item} />}
    </ListRow>
  );
});

function useSubtitle(item: LibraryItem): string {
  const { t } = useTranslation('prepare');
  const { formatRelativeDay, formatFileSize } = useFormatters();
  const lastUse =
    item.lastUsedAt === null
      ? t('library.added', { day: formatRelativeDay(item.createdAt) })
      : t('library.used', { day: formatRelativeDay(item.lastUsedAt) });

  if (!isDeck(item)) {
    return [t('pollSet.kind'), t('pollCount', { count: item.pollCount }), lastUse].join(' · ');
  }
  if (item.status === 'ready') {
    return [t('status.ready'), t('slideCount', { count: item.pageCount }), lastUse].join(' · ');
  }
  if (item.error) {
    return t(`conversionError.${item.error}.title`);
  }
  const pageCount = item.pendingRevision?.pageCount ?? 0;
  return pageCount > 0 ? t('slideCount', { count: pageCount }) : formatFileSize(item.fileSize);
}

function DeckCover({ deck }: { deck: Deck }) {
  const { mediaStore } = useDependencies();
  if (deck.coverImagePath) {
    const uri = mediaStore.getImageUrl(deck.coverImagePath, THUMBNAIL_WIDTH);
    return <SlideImage uri={uri} style={styles.cover} />;
  }
  return deck.error ? (
    <IconTile icon={CONVERSION_ERROR_ICONS[deck.error]} tone="neutral" style={styles.cover} />
  ) : (
    <IconTile icon="progress-upload" style={styles.cover} />
  );
}

const styles = StyleSheet.create({
  cover: { width: 104, height: 58.5 },
  actionsButton: { marginEnd: -6, marginStart: -4 },
});
