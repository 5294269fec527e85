import type { Slide } from '@cuelight/domain/decks';
import { MAX_URL_LENGTH } from '@cuelight/domain/limits';
import { setSlideVideoOperation } from '@cuelight/domain/operations/decks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SlideImage } from '../../components/SlideImage';
import { TextField } from '../../components/TextField';
import { useToast } from '../../contexts/ToastProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useOperationMutation } from '../../hooks/useOperationMutation';
import { space } from '../../styles/designTokens';

interface VideoLinkSectionProps {
  deckId: string;
  slide: Slide;
  typedUrl: string;
  onTypedUrlChange: (url: string) => void;
}

export function VideoLinkSection({
  deckId,
  slide,
  typedUrl,
  onTypedUrlChange,
}: VideoLinkSectionProps) {
  const { t } = useTranslation(['prepare', 'common']);
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const showError = useErrorToast();
  const attachment = useOperationMutation(setSlideVideoOperation, {
    onSuccess: () => onTypedUrlChange(''),
  });
  const change = useOperationMutation(setSlideVideoOperation, { onError: showError });
  const { video } = slide;
  const target = { deckId, slideIndex: slide.index };

  function attachVideo() {
    if (typedUrl.trim() !== '' && !attachment.isPending) {
      attachment.mutate({ ...target, url: typedUrl.trim() });
    }
  }

  function removeVideo(url: string) {
    const action = { label: t('common:undo'), onPress: () => change.mutate({ ...target, url }) };
    change.mutate(
      { ...target, url: null },
      { onSuccess: () => showToast({ message: t('video.removed'), action }) },
    );
  }

  if (video) {
    return (
      <>
        <SectionHeader title={t('video.heading')} style={styles.header} />
        <ListRow
          title={video.title}
          subtitle={video.url}
          leading={
            video.thumbnailUrl ? (
              <SlideImage
                uri={video.thumbnailUrl}
                style={styles.thumbnail}
                testID="video-thumbnail"
              />
            ) : (
              <IconTile icon="play" tone="neutral" style={styles.thumbnail} />
            )
          }
          trailing={
            <IconButton
              icon="close"
              label={t('video.remove')}
              color="mutedText"
              size={20}
              isDisabled={change.isPending}
              onPress={() => removeVideo(video.url)}
            />
          }
        />
      </>
    );
  }
  return (
    <View style={styles.field}>
      <TextField
        label={t('video.link')}
        labelStyle="section"
        placeholder={t('video.placeholder')}
        hint={t('video.hint')}
        value={typedUrl}
        onChangeText={(url) => {
          onTypedUrlChange(url);
          attachment.reset();
        }}
        error={attachment.error && getErrorMessage(attachment.error)}
        editable={!attachment.isPending}
        maxLength={MAX_URL_LENGTH}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={attachVideo}
        trailing={
          <Button
            variant="text"
            size="small"
            label={t('video.attach')}
            accessibilityLabel={t('video.attachVideo')}
            isLoading={attachment.isPending}
            isDisabled={typedUrl.trim() === ''}
            onPress={attachVideo}
            style={styles.attachButton}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 0 },
  thumbnail: { width: 96, height: 54 },
  field: { paddingHorizontal: space.lg, paddingTop: space.xl },
  attachButton: { marginEnd: space.xs },
});
