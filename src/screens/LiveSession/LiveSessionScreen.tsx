import { useTranslation } from 'react-i18next';

import { LoadingOrError } from '../../components/LoadingOrError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { ColorSchemeProvider } from '../../contexts/ColorSchemeProvider';
import { useAudienceRefresh } from '../../hooks/useAudienceMetrics';
import { useHasDeadlinePassed } from '../../hooks/useServerTime';
import { useSessionRemote } from '../../hooks/useSessionRemote';
import { useAppNavigation, type AppScreenProps } from '../../navigation/routes';
import { createUnreachableError } from '../../services/subscriptions';
import { EndSessionDialog, useEndSession } from './EndSessionDialog';
import { Remote } from './Remote';

export function LiveSessionScreen({ route }: AppScreenProps<'LiveSession'>) {
  const { sessionId } = route.params;
  return (
    <ColorSchemeProvider scheme="dark">
      <LiveSession key={sessionId} sessionId={sessionId} />
    </ColorSchemeProvider>
  );
}

function LiveSession({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('remote');
  const navigation = useAppNavigation();
  const { remote, session, position, connectionStatus, error, retry } = useSessionRemote(sessionId);
  const ending = useEndSession(sessionId);
  const hasClosed = useHasDeadlinePassed(session?.closesAt ?? null);
  const hasEnded = session?.status === 'ended' || hasClosed;
  useAudienceRefresh(session && !hasEnded ? sessionId : null);
  const openSummary = () => navigation.replace('Summary', { sessionId });

  if (error || !session || !position) {
    const failure = error ?? (connectionStatus === 'reconnecting' && createUnreachableError());
    return (
      <Screen header={<ScreenHeader />}>
        <LoadingOrError error={failure} onRetry={retry} layout="player" />
      </Screen>
    );
  }

  // When this device ends the session, the remote stays until the summary replaces it.
  if (hasEnded && !ending.mutation.isPending && !ending.mutation.isSuccess) {
    return (
      <Screen header={<ScreenHeader />}>
        <StatusPlaceholder
          status="empty"
          icon="flag-checkered"
          title={t(session.mode === 'survey' ? 'ended.surveyTitle' : 'ended.title')}
          message={t('ended.message', { title: session.title })}
          primaryAction={{ label: t('ended.viewSummary'), onPress: openSummary }}
        />
      </Screen>
    );
  }

  return (
    <>
      <Remote
        remote={remote}
        session={session}
        position={position}
        isReconnecting={connectionStatus === 'reconnecting'}
        onEndPress={ending.openDialog}
      />
      <EndSessionDialog session={session} ending={ending} onEnded={openSummary} />
    </>
  );
}
