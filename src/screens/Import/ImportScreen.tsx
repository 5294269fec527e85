import { MAX_PAGE_COUNT } from '@cuelight/domain/limits';
import { getPageUrl } from '@cuelight/domain/links';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusPill } from '../../components/StatusPill';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useDecks } from '../../hooks/useDecks';
import { useEffectivePlan } from '../../hooks/useEffectivePlan';
import { useFormatters } from '../../hooks/useFormatters';
import type { AppScreenProps } from '../../navigation/routes';
import { space } from '../../styles/designTokens';
import { formatAddress } from '../../utils/formatAddress';
import { DeckLimitPrompt, ImportRefusal } from './ImportRefusal';
import { useDeckImport } from './useDeckImport';

const FORMAT_NAMES = ['PDF', 'PowerPoint', 'Keynote'];

export function ImportScreen({ navigation, route }: AppScreenProps<'Import'>) {
  const { t } = useTranslation('prepare');
  const { formatFileSize } = useFormatters();
  const { webUrl } = useDependencies();
  const { plan, limits } = useEffectivePlan();
  const deckCount = useDecks().data?.length ?? 0;
  const replacedDeckId = route.params?.replacedDeckId;
  const isReplacement = replacedDeckId !== undefined;
  const { chooseFile, isBusy, hasPickFailed, refusal } = useDeckImport(replacedDeckId, (deckId) =>
    navigation.popTo('DeckDetail', { deckId }),
  );

  const header = (
    <>
      <ScreenHeader title={t(isReplacement ? 'import.replaceFile' : 'library.importDeck')} />
      <OfflineBanner message={t('import.offline')} />
    </>
  );

  if (refusal) {
    return (
      <Screen header={header}>
        <ImportRefusal {...refusal} onChooseFile={chooseFile} />
      </Screen>
    );
  }
  // While busy, the count may already include the deck that is being created.
  if (!isReplacement && !isBusy && deckCount >= limits.maxDeckCount) {
    return (
      <Screen header={header}>
        <DeckLimitPrompt />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      isScrollable
      footer={
        <>
          <InlineError message={hasPickFailed ? t('import.pickFailed') : null} />
          <Button
            icon="folder-open-outline"
            label={t('import.chooseFile')}
            isLoading={isBusy}
            onPress={chooseFile}
          />
        </>
      }
    >
      <Card variant="tinted" style={styles.introduction}>
        <Icon
          name={isReplacement ? 'file-sync-outline' : 'tray-arrow-up'}
          size={44}
          color="accent"
        />
        <AppText role="heading" variant="title" align="center">
          {t(isReplacement ? 'import.replaceHeading' : 'import.chooseHeading')}
        </AppText>
        <AppText color="mutedText" align="center">
          {t(isReplacement ? 'import.replaceMessage' : 'import.chooseMessage')}
        </AppText>
        <View style={styles.formats}>
          {FORMAT_NAMES.map((name) => (
            <StatusPill key={name} label={name} />
          ))}
        </View>
      </Card>
      <ListRow
        icon="file-outline"
        title={t('import.limits', {
          size: formatFileSize(limits.maxUploadBytes),
          pageCount: MAX_PAGE_COUNT,
        })}
        subtitle={
          plan === 'pro'
            ? t('import.unlimitedDecks')
            : t('import.deckUsage', { deckCount, maxDeckCount: limits.maxDeckCount })
        }
      />
      <ListRow
        icon="note-text-outline"
        title={t('import.notesTitle')}
        subtitle={t('import.notesMessage')}
      />
      {!isReplacement && (
        <ListRow
          icon="laptop"
          title={t('import.laptopTitle')}
          subtitle={t('import.laptopMessage', {
            url: formatAddress(getPageUrl(webUrl, 'presenter')),
          })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    paddingVertical: space.xxxl,
  },
  formats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.sm,
  },
});
