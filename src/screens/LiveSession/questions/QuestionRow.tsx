import type { Question } from '@cuelight/domain/questions';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { StatusPill } from '../../../components/StatusPill';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { radius, sizes, space, type Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { useQuestionModeration } from './useQuestionModeration';

const ACTION_ICON_SIZE = 22;

interface QuestionRowProps {
  sessionId: string;
  question: Question;
  onMorePress: (question: Question) => void;
}

export const QuestionRow = memo(function QuestionRow({
  sessionId,
  question,
  onMorePress,
}: QuestionRowProps) {
  const { t } = useTranslation(['remote', 'common']);
  const styles = useThemedStyles(createStyles);
  const { formatNumber } = useFormatters();
  const { state, pinned, slideIndex } = question;
  const voteColor = pinned ? 'accent' : 'mutedText';
  const isFlagged = question.reportCount > 0 || (question.hasAbusiveWords && state === 'pending');
  const details = [
    state === 'answered' && t('questions.answered'),
    question.authorName ?? t('anonymous'),
    slideIndex !== null && t('questions.onSlide', { slideNumber: slideIndex + 1 }),
  ];

  return (
    <View style={styles.row} testID="question">
      <View
        accessible
        role="group"
        aria-label={t('questions.upvotes', { count: question.upvotes })}
        style={[styles.votes, pinned && styles.pinnedVotes]}
      >
        <Icon name="chevron-up" size={18} color={voteColor} />
        <AppText variant="bodyBold" color={voteColor} maxFontSizeMultiplier={1.3} isTabular>
          {formatNumber(question.upvotes)}
        </AppText>
      </View>
      <View style={styles.body}>
        <Touchable
          accessibilityHint={t('common:moreActions')}
          onPress={() => onMorePress(question)}
        >
          <AppText color={state === 'answered' || state === 'hidden' ? 'mutedText' : 'text'}>
            {question.text}
          </AppText>
        </Touchable>
        {isFlagged && (
          <View style={styles.flag}>
            <StatusPill
              tone="danger"
              icon="flag-outline"
              label={
                question.reportCount > 0
                  ? t('questions.reported', { count: question.reportCount })
                  : t('questions.abusiveWords')
              }
            />
          </View>
        )}
        <View style={styles.footer}>
          <Touchable
            aria-label={`${t('common:moreActions')}: ${question.text}`}
            onPress={() => onMorePress(question)}
            style={styles.details}
          >
            <AppText variant="caption" color="mutedText" numberOfLines={2} style={styles.shrink}>
              {details.filter(Boolean).join(' · ')}
            </AppText>
            <Icon name="menu-down" size={18} color="mutedText" />
          </Touchable>
          <ModerationButtons sessionId={sessionId} question={question} />
        </View>
      </View>
    </View>
  );
});

function ModerationButtons({ sessionId, question }: Omit<QuestionRowProps, 'onMorePress'>) {
  const { t } = useTranslation('remote');
  const { moderate, isPending } = useQuestionModeration(sessionId, question);
  const { state, pinned, text } = question;
  const isAnswered = state === 'answered';
  const iconProps = { size: ACTION_ICON_SIZE, isDisabled: isPending };
  const publishLabel = t(state === 'pending' ? 'questions.approve' : 'questions.restore');

  return (
    <>
      {state === 'pending' || state === 'hidden' ? (
        <Button
          variant="text"
          size="small"
          label={publishLabel}
          accessibilityLabel={`${publishLabel}: ${text}`}
          isDisabled={isPending}
          onPress={() => moderate({ state: 'visible' })}
        />
      ) : (
        <>
          <IconButton
            {...iconProps}
            icon={isAnswered ? 'check-circle' : 'check'}
            color={isAnswered ? 'success' : 'mutedText'}
            label={`${t(isAnswered ? 'questions.markUnanswered' : 'questions.markAnswered')}: ${text}`}
            onPress={() => moderate({ state: isAnswered ? 'visible' : 'answered' })}
          />
          <IconButton
            {...iconProps}
            icon={pinned ? 'pin' : 'pin-outline'}
            color={pinned ? 'accent' : 'mutedText'}
            label={`${t(pinned ? 'questions.unpin' : 'questions.pin')}: ${text}`}
            onPress={() => moderate({ pinned: !pinned })}
          />
        </>
      )}
      {state !== 'hidden' && (
        <IconButton
          {...iconProps}
          icon="eye-off-outline"
          color="mutedText"
          label={`${t('questions.hide')}: ${text}`}
          onPress={() => moderate({ state: 'hidden' })}
        />
      )}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: space.md,
      paddingHorizontal: space.lg,
      paddingTop: space.md,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.line,
    },
    votes: {
      minWidth: 44,
      alignItems: 'center',
      paddingHorizontal: space.xs,
      paddingTop: 3,
      paddingBottom: space.xs,
      borderRadius: radius.md,
      backgroundColor: palette.surface,
    },
    pinnedVotes: { backgroundColor: palette.accentTint },
    body: { flex: 1 },
    flag: { paddingTop: 6 },
    footer: { flexDirection: 'row', alignItems: 'center', marginEnd: -space.md },
    details: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.minTouchTarget,
    },
    shrink: { flexShrink: 1 },
  });
