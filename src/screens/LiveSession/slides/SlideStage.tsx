import type { Session } from '@cuelight/domain/sessions';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { SlideVideo } from '../../../components/live/SlideVideo';
import { SlideImage } from '../../../components/SlideImage';
import type { CachedSlides } from '../../../hooks/useCachedSlides';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useSessionSettingsMutation } from '../../../hooks/useSessionSettings';
import { radius, space, type Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { ReactionsPill } from './ReactionsPill';
import { SlideGestures } from './SlideGestures';

interface SlideStageProps {
  session: Session;
  deck: CachedSlides;
  slideIndex: number;
  width: number;
  showsReactions: boolean;
  isReconnecting: boolean;
  onMove: (slideCount: number) => void;
}

export function SlideStage({
  session,
  deck,
  slideIndex,
  width,
  showsReactions,
  isReconnecting,
  onMove,
}: SlideStageProps) {
  const { t } = useTranslation(['remote', 'common']);
  const styles = useThemedStyles(createStyles);
  const settingsMutation = useSessionSettingsMutation(session.id, useErrorToast());
  // A video must not go on playing under another screen.
  const isFocused = useIsFocused();
  const slide = deck.slides?.[slideIndex];

  return (
    <View style={[styles.stage, { width }]}>
      <SlideGestures width={width} onMove={onMove}>
        <SlideImage
          uri={slide && deck.getImageUri(slide)}
          accessibilityLabel={t('slides.position', {
            slideNumber: slideIndex + 1,
            pageCount: session.pageCount,
          })}
          style={styles.image}
          testID="current-slide"
        />
      </SlideGestures>
      {showsReactions && (
        <ReactionsPill sessionId={session.id} slideIndex={slideIndex} placement="slideCorner" />
      )}
      {slide?.video && !session.isScreenBlank && isFocused && (
        <SlideVideo key={slideIndex} video={slide.video} />
      )}
      {session.isScreenBlank && (
        <View style={styles.notice}>
          <Icon name="monitor-off" size={28} color="mutedText" />
          <AppText variant="bodyBold" align="center">
            {t('slides.screenIsBlank')}
          </AppText>
          <Button
            size="small"
            label={t('slides.showSlide')}
            isDisabled={isReconnecting}
            onPress={() => settingsMutation.mutate({ isScreenBlank: false })}
          />
        </View>
      )}
      {!!deck.error && (
        <View style={styles.notice}>
          <AppText variant="bodyBold" align="center">
            {t('slides.loadFailed')}
          </AppText>
          <Button size="small" label={t('common:tryAgain')} onPress={deck.retry} />
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    stage: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.md },
    image: { width: '100%', borderRadius: radius.md, borderWidth: 0 },
    notice: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
      padding: space.lg,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.raisedSurface,
      // Swipes still reach the slide underneath.
      pointerEvents: 'box-none',
    },
  });
