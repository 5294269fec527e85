import { useTranslation } from 'react-i18next';

import { PollSetContent } from '../../components/library/PollSetContent';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePolls } from '../../hooks/usePolls';
import type { AppScreenProps } from '../../navigation/routes';

export function DeckPollsScreen({ route }: AppScreenProps<'DeckPolls'>) {
  const { deckId } = route.params;
  const { t } = useTranslation('prepare');
  const polls = usePolls(deckId);
  return (
    <Screen header={<ScreenHeader title={t('deck.allPolls')} />}>
      {polls.data && <OfflineBanner />}
      <PollSetContent pollSetId={deckId} polls={polls} isSortedBySlide />
    </Screen>
  );
}
