import type { ConversionError, Deck } from '@cuelight/domain/decks';
import { MAX_PAGE_COUNT } from '@cuelight/domain/limits';
import {
  cancelDeckImportOperation,
  retryDeckConversionOperation,
} from '@cuelight/domain/operations/decks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { CONVERSION_ERROR_ICONS } from '../../components/library/conversionErrorIcons';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useOperationMutation } from '../../hooks/useOperationMutation';
import { radius, space } from '../../styles/designTokens';

const TRANSIENT_ERRORS: readonly ConversionError[] = ['conversionFailed', 'converterUnavailable'];

interface ConversionFailureCardProps {
  deck: Deck;
  error: ConversionError;
  onChooseFile: () => void;
  onDelete: () => void;
}

export function ConversionFailureCard({
  deck,
  error,
  onChooseFile,
  onDelete,
}: ConversionFailureCardProps) {
  const { t } = useTranslation(['prepare', 'common']);
  const showError = useErrorToast();
  const retry = useOperationMutation(retryDeckConversionOperation, { onError: showError });
  const dismissal = useOperationMutation(cancelDeckImportOperation, { onError: showError });
  const isReplacement = deck.revisionId !== null;
  const isTransient = TRANSIENT_ERRORS.includes(error);
  const reason = t(`conversionError.${error}.title`);
  const size = isReplacement ? 'small' : 'large';

  const retryButton = (
    <Button
      key="retry"
      size={size}
      variant={isTransient ? 'primary' : 'outline'}
      label={t('deck.retry')}
      isLoading={retry.isPending}
      onPress={() => retry.mutate({ deckId: deck.id })}
    />
  );
  const chooseFileButton = (
    <Button
      key="chooseFile"
      size={size}
      variant={isTransient ? 'outline' : 'primary'}
      label={t('import.chooseAnotherFile')}
      onPress={onChooseFile}
    />
  );

  return (
    <Card style={styles.card}>
      {!isReplacement && (
        <IconTile
          icon={CONVERSION_ERROR_ICONS[error]}
          tone="danger"
          iconSize={32}
          style={styles.icon}
        />
      )}
      <View aria-live="polite" collapsable={false} style={styles.text}>
        <AppText
          role="heading"
          variant={isReplacement ? 'bodyBold' : 'title'}
          color={isReplacement ? 'danger' : 'text'}
          align="center"
        >
          {isReplacement ? t('deck.replacementFailed', { reason }) : reason}
        </AppText>
        <AppText color="mutedText" align="center">
          {t(`conversionError.${error}.message`, { maxPageCount: MAX_PAGE_COUNT })}
        </AppText>
      </View>
      <View style={isReplacement ? styles.actionRow : styles.actionColumn}>
        {isTransient ? [retryButton, chooseFileButton] : [chooseFileButton, retryButton]}
        {isReplacement ? (
          <Button
            size={size}
            variant="text"
            label={t('deck.keepSlides')}
            isLoading={dismissal.isPending}
            onPress={() => dismissal.mutate({ deckId: deck.id })}
          />
        ) : (
          <Button variant="dangerText" label={t('common:delete')} onPress={onDelete} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingBottom: space.sm },
  icon: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: radius.pill,
  },
  text: { gap: space.xs },
  actionColumn: { gap: space.sm, paddingTop: space.xs },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
  },
});
