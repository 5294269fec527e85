import type { Poll } from '@cuelight/domain/polls';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingContent } from '../../components/library/MissingContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ColorSchemeProvider, useActiveColorScheme } from '../../contexts/ColorSchemeProvider';
import { usePolls } from '../../hooks/usePolls';
import type { AppScreenProps, AppStackParamList } from '../../navigation/routes';
import { PollForm } from './PollForm';

export function PollEditorScreen({ route }: AppScreenProps<'PollEditor'>) {
  const scheme = useActiveColorScheme();
  // On stage the editor is as dark as the remote.
  return (
    <ColorSchemeProvider scheme={route.params.sessionId ? 'dark' : scheme}>
      <PollEditor {...route.params} />
    </ColorSchemeProvider>
  );
}

function PollEditor({ pollSetId, pollId, afterSlideIndex }: AppStackParamList['PollEditor']) {
  const { t } = useTranslation('prepare');
  const { data: polls, error, isFromCache, retry } = usePolls(pollSetId);

  // Kept once found, so that typed text survives the poll's deletion on another device.
  const [openedPoll, setOpenedPoll] = useState<Poll>();
  const storedPoll = polls?.find((poll) => poll.id === pollId);
  if (storedPoll && !openedPoll) {
    setOpenedPoll(storedPoll);
  }

  if (pollId !== undefined && !openedPoll) {
    return (
      <Screen header={<ScreenHeader title={t('poll.editHeading')} />}>
        <MissingContent
          isDeleted={polls !== undefined && !isFromCache}
          deletedTitle={t('poll.deletedTitle')}
          error={error}
          layout="detail"
          onRetry={retry}
        />
      </Screen>
    );
  }
  return (
    <PollForm
      pollSetId={pollSetId}
      poll={openedPoll}
      polls={polls ?? []}
      initialSlideIndex={openedPoll?.afterSlideIndex ?? afterSlideIndex ?? null}
    />
  );
}
