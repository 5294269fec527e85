import type { Session } from '@cuelight/domain/sessions';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAudienceMetrics, useAudienceRefresh } from '../../hooks/useAudienceMetrics';
import { useLiveSessions } from '../../hooks/useLiveSessions';
import { useHasDeadlinePassed } from '../../hooks/useServerTime';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../styles/designTokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

/** A card for each running talk and open survey, with its own side padding. */
export function LiveSessionCards() {
  const sessions = useLiveSessions();
  if (sessions.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {sessions.map((session) => (
        <LiveSessionCard key={session.id} session={session} />
      ))}
    </View>
  );
}

function LiveSessionCard({ session }: { session: Session }) {
  const { t } = useTranslation('remote');
  const navigation = useAppNavigation();
  const isSurvey = session.mode === 'survey';
  const metrics = useAudienceMetrics(session.id);
  const hasClosed = useHasDeadlinePassed(session.closesAt);
  useAudienceRefresh(useIsFocused() && !isSurvey ? session.id : null);

  if (hasClosed) {
    return null;
  }
  const audienceText =
    metrics &&
    (isSurvey
      ? t('card.joined', { count: metrics.joinedCount })
      : t('card.connected', { count: metrics.audienceCount }));
  const actionLabel = t(isSurvey ? 'card.results' : 'card.resume');

  return (
    <Card variant={isSurvey ? 'filled' : 'tinted'} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="bodyBold">{t(isSurvey ? 'card.surveyOpen' : 'card.live')}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="mutedText" numberOfLines={1} style={styles.title}>
            {session.title}
          </AppText>
          {audienceText && (
            <AppText
              variant="caption"
              color="mutedText"
              numberOfLines={1}
              isTabular
              style={styles.count}
            >
              {audienceText}
            </AppText>
          )}
        </View>
      </View>
      <Button
        size="small"
        variant={isSurvey ? 'outline' : 'primary'}
        label={actionLabel}
        accessibilityLabel={`${actionLabel}: ${session.title}`}
        onPress={() => navigation.navigate('LiveSession', { sessionId: session.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingEnd: space.md,
  },
  text: { flex: 1 },
  details: { flexDirection: 'row', gap: space.xs, overflow: 'hidden' },
  title: { flexShrink: 1 },
  count: { flexShrink: 0, maxWidth: '75%' },
});
