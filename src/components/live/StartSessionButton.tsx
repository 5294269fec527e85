import type { Deck } from '@cuelight/domain/decks';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCachedSlides } from '../../hooks/useCachedSlides';
import { useLiveSessions } from '../../hooks/useLiveSessions';
import { useHasDeadlinePassed } from '../../hooks/useServerTime';
import { useStartSession } from '../../hooks/useStartSession';
import { useAppNavigation } from '../../navigation/routes';
import { radius, sizes, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { SessionOptionsSheet } from './SessionOptionsSheet';

interface StartSessionButtonProps {
  /** For a deck, the deck's id. */
  pollSetId: string;
  deck: Deck | null;
  pollCount: number;
  disabled?: boolean;
}

/** Starts a talk in one tap, with the other kinds of session behind a second button. */
export function StartSessionButton({
  pollSetId,
  deck,
  pollCount,
  disabled = false,
}: StartSessionButtonProps) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const startSession = useStartSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const liveSession = useLiveSessions().find((session) => session.pollSetId === pollSetId);
  const hasClosed = useHasDeadlinePassed(liveSession?.closesAt ?? null);

  // Saves the slides to the device before the talk. Once the remote is open, it takes over.
  const isFocused = useIsFocused();
  useCachedSlides({
    deckId: deck?.id ?? null,
    revisionId: isFocused ? (deck?.revisionId ?? null) : null,
  });

  if (liveSession && !hasClosed && !startSession.isPending) {
    return (
      <Button
        icon={liveSession.mode === 'survey' ? 'poll' : 'play'}
        label={t(liveSession.mode === 'survey' ? 'start.viewSurvey' : 'start.resume')}
        onPress={() => navigation.navigate('LiveSession', { sessionId: liveSession.id })}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        icon="play"
        label={t('start.start')}
        isLoading={startSession.isPending}
        isDisabled={disabled}
        onPress={() => startSession.mutate({ pollSetId })}
        style={styles.startButton}
      />
      <IconButton
        icon="tune-variant"
        label={t('start.options')}
        size={22}
        isDisabled={disabled || startSession.isPending}
        onPress={() => setIsSheetVisible(true)}
        style={styles.optionsButton}
      />
      <SessionOptionsSheet
        isVisible={isSheetVisible}
        hasDeck={deck !== null}
        pollCount={pollCount}
        onClose={() => setIsSheetVisible(false)}
        onStart={(options) => startSession.mutate({ pollSetId, ...options })}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    startButton: { flex: 1 },
    optionsButton: {
      width: sizes.controlHeight,
      height: sizes.controlHeight,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: palette.line,
    },
  });
