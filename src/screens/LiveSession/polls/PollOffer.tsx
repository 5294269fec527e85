import type { Poll } from '@cuelight/domain/polls';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useIosAnnouncement } from '../../../hooks/useIosAnnouncement';
import { radius, space } from '../../../styles/designTokens';
import { OpenPollButton } from './OpenPollButton';
import type { PollControls } from './usePollControls';

interface PollOfferProps {
  poll: Poll;
  controls: PollControls;
  onOpen: () => void;
}

/** Sits at the top of the panel, away from Next, so that a thumb cannot open it by accident. */
export function PollOffer({ poll, controls, onOpen }: PollOfferProps) {
  const { t } = useTranslation('remote');
  const heading = t(poll.afterSlideIndex === null ? 'polls.upNext' : 'polls.forThisSlide');
  useIosAnnouncement(`${heading}: ${poll.question}`);

  return (
    <Card variant="tinted" aria-live="polite" collapsable={false} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {controls.isOffline ? t('polls.needsConnection') : heading}
        </AppText>
        <AppText variant="bodyBold" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {poll.question}
        </AppText>
      </View>
      <OpenPollButton
        poll={poll}
        label={t('polls.openPoll')}
        variant="primary"
        controls={controls}
        onOpen={onOpen}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginTop: space.sm,
    paddingVertical: space.sm,
    paddingStart: space.md,
    paddingEnd: space.md,
    borderRadius: radius.md,
  },
  text: { flex: 1 },
});
