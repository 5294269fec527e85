import type { Session } from '@cuelight/domain/sessions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../styles/designTokens';
import { ElapsedTime } from './ElapsedTime';

/** Takes the place of the slides in a survey or a session without a deck. */
export function SessionHeading({ session }: { session: Session }) {
  const { t } = useTranslation('remote');
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();

  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-left"
        label={t('menu.leave')}
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {session.title}
        </AppText>
        {session.mode === 'live' ? (
          <ElapsedTime startedAt={session.startedAt} />
        ) : (
          <AppText variant="caption" color="mutedText">
            {session.closesAt === null
              ? t('survey.openUntilEnded')
              : t('survey.closes', { dateTime: formatDateTime(session.closesAt) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  backButton: { marginStart: -space.md },
  text: { flex: 1, gap: 2 },
});
