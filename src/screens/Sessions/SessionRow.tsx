import { THUMBNAIL_WIDTH } from '@cuelight/domain/mediaPaths';
import type { Session } from '@cuelight/domain/sessions';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SlideImage } from '../../components/SlideImage';
import { StatusPill } from '../../components/StatusPill';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';

export const SessionRow = memo(function SessionRow({ session }: { session: Session }) {
  const { t } = useTranslation('summary');
  const { mediaStore } = useDependencies();
  const navigation = useAppNavigation();
  const { formatDateTime, formatDuration } = useFormatters();
  const { id: sessionId, startedAt, endedAt } = session;
  const isSurvey = session.mode === 'survey';
  const imagePath = endedAt === null ? session.slide?.imagePath : session.coverImagePath;

  return (
    <ListRow
      title={session.title}
      subtitle={formatDateTime(startedAt)}
      leading={
        imagePath ? (
          <SlideImage
            uri={mediaStore.getImageUrl(imagePath, THUMBNAIL_WIDTH)}
            style={styles.cover}
          />
        ) : (
          <IconTile icon={isSurvey ? 'clipboard-check-outline' : 'poll'} style={styles.cover} />
        )
      }
      onPress={() =>
        navigation.navigate(endedAt === null ? 'LiveSession' : 'Summary', { sessionId })
      }
      testID="session-row"
    >
      {endedAt === null ? (
        <StatusPill tone="success" label={t(isSurvey ? 'sessions.surveyOpen' : 'sessions.live')} />
      ) : (
        <AppText variant="caption" color="mutedText">
          {[
            formatDuration(endedAt - startedAt),
            isSurvey ? t('sessions.survey') : t('sessions.people', { count: session.peakAudience }),
          ].join(' · ')}
        </AppText>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  cover: { width: 104, height: 58.5 },
});
