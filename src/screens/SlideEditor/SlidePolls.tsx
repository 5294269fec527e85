import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { PollList } from '../../components/library/PollList';
import { SectionHeader } from '../../components/SectionHeader';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useModal } from '../../hooks/useModal';
import { usePolls } from '../../hooks/usePolls';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../styles/designTokens';
import { AttachPollSheet } from './AttachPollSheet';

export function SlidePolls({ deckId, slideIndex }: { deckId: string; slideIndex: number }) {
  const { t } = useTranslation('prepare');
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const attachSheet = useModal();
  const { data: polls, error } = usePolls(deckId);
  const slidePolls = useMemo(
    () => polls?.filter((poll) => poll.afterSlideIndex === slideIndex) ?? [],
    [polls, slideIndex],
  );

  return (
    <>
      <SectionHeader title={t('slide.pollsHeading')} style={styles.header} />
      <PollList pollSetId={deckId} polls={slidePolls} />
      <View style={styles.footer}>
        {!polls && !!error && <InlineError message={getErrorMessage(error)} />}
        <View style={styles.actions}>
          <Button
            variant="tinted"
            size="small"
            icon="plus"
            label={t('poll.add')}
            onPress={() =>
              navigation.navigate('PollEditor', { pollSetId: deckId, afterSlideIndex: slideIndex })
            }
          />
          {polls && polls.length > slidePolls.length && (
            <Button
              variant="outline"
              size="small"
              icon="link-variant"
              label={t('slide.attachPoll')}
              onPress={() => attachSheet.open()}
            />
          )}
        </View>
      </View>
      <AttachPollSheet
        isVisible={attachSheet.isVisible}
        deckId={deckId}
        slideIndex={slideIndex}
        polls={polls ?? []}
        onClose={attachSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 0 },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
