import type { Session } from '@cuelight/domain/sessions';
import { FlatList } from 'react-native';

import { RunCard } from './RunCard';
import type { PollControls } from './usePollControls';

export function SurveyResults({ session, controls }: { session: Session; controls: PollControls }) {
  return (
    <FlatList
      data={session.runs}
      keyExtractor={(run) => run.id}
      initialNumToRender={4}
      windowSize={7}
      renderItem={({ item: run }) => <RunCard session={session} run={run} controls={controls} />}
    />
  );
}
