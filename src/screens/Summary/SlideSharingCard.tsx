import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { useSession, useSlideSharingMutation } from '../../hooks/useSessionHistory';

export function SlideSharingCard({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('remote');
  const { data: session } = useSession(sessionId);
  const slideSharing = useSlideSharingMutation(sessionId);
  if (!session) return null;
  return (
    <Card style={styles.card}>
      <SwitchRow
        label={t('settings.slideSharing')}
        description={t('settings.slideSharingDescription')}
        value={session.isSlideSharingEnabled}
        onValueChange={(isEnabled) => slideSharing.mutate(isEnabled)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, overflow: 'hidden' } });
