import { getPermanentUrl } from '@cuelight/domain/links';
import {
  createPermanentLinkOperation,
  revokePermanentLinkOperation,
} from '@cuelight/domain/operations/decks';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useOperationMutation } from '../../hooks/useOperationMutation';
import { usePollSet } from '../../hooks/usePollSets';
import { radius, space } from '../../styles/designTokens';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { InlineError } from '../InlineError';
import { QrCode } from '../QrCode';
import { SkeletonBlock, SkeletonGroup } from '../Skeleton';

interface PermanentLinkSheetProps {
  isVisible: boolean;
  /** For a deck, the deck's id. */
  pollSetId: string;
  title: string;
  onClose: () => void;
}

export function PermanentLinkSheet({ isVisible, onClose, ...linkProps }: PermanentLinkSheetProps) {
  const { t } = useTranslation('prepare');
  return (
    <BottomSheet isVisible={isVisible} title={t('link.heading')} onClose={onClose}>
      <PermanentLink {...linkProps} />
    </BottomSheet>
  );
}

function PermanentLink({ pollSetId, title }: { pollSetId: string; title: string }) {
  const { t } = useTranslation('prepare');
  const getErrorMessage = useErrorMessage();
  const pollSet = usePollSet(pollSetId);
  const creation = useOperationMutation(createPermanentLinkOperation);
  const slug = pollSet.data?.permanentLinkSlug;

  if (slug) {
    return <ActiveLink pollSetId={pollSetId} title={title} slug={slug} />;
  }
  if (pollSet.data === undefined) {
    return pollSet.error ? (
      <InlineError message={getErrorMessage(pollSet.error)} />
    ) : (
      <SkeletonGroup>
        <SkeletonBlock style={styles.skeleton} />
      </SkeletonGroup>
    );
  }
  return (
    <>
      <IconTile icon="qrcode" iconSize={36} style={styles.icon} />
      <AppText color="mutedText" align="center">
        {t('link.description')}
      </AppText>
      <InlineError message={creation.error && getErrorMessage(creation.error)} />
      <Button
        label={t('link.create')}
        isLoading={creation.isPending}
        onPress={() => creation.mutate({ pollSetId })}
      />
    </>
  );
}

function ActiveLink({
  pollSetId,
  title,
  slug,
}: {
  pollSetId: string;
  title: string;
  slug: string;
}) {
  const { t } = useTranslation(['prepare', 'common']);
  const { webUrl, shareSheet, clipboard, chartImageCapture } = useDependencies();
  const getErrorMessage = useErrorMessage();
  const qrCodeView = useRef<View>(null);
  const [isConfirmingRevocation, setIsConfirmingRevocation] = useState(false);
  const url = getPermanentUrl(webUrl, slug);

  const revocation = useOperationMutation(revokePermanentLinkOperation);
  const copying = useMutation({ mutationFn: () => clipboard.copyText(url) });
  const linkSharing = useMutation({ mutationFn: () => shareSheet.shareLink({ url, title }) });
  const qrCodeSharing = useMutation({
    mutationFn: async (view: View) => {
      const path = await chartImageCapture.captureView(view);
      await shareSheet.shareFile({ path, mimeType: 'image/png', title });
    },
  });
  const sharingError = copying.error ?? linkSharing.error ?? qrCodeSharing.error;

  // Asked inside the sheet, since iOS cannot show a dialog beside an open modal.
  if (isConfirmingRevocation) {
    return (
      <>
        <View style={styles.group}>
          <AppText role="heading" variant="title">
            {t('link.revokeHeading')}
          </AppText>
          <AppText color="mutedText">{t('link.revokeMessage')}</AppText>
        </View>
        <InlineError message={revocation.error && getErrorMessage(revocation.error)} />
        <Button
          variant="danger"
          label={t('link.confirmRevoke')}
          isLoading={revocation.isPending || revocation.isSuccess}
          onPress={() => revocation.mutate({ pollSetId })}
        />
        <Button
          variant="outline"
          label={t('common:cancel')}
          onPress={() => setIsConfirmingRevocation(false)}
        />
      </>
    );
  }
  return (
    <>
      <View style={styles.group}>
        <View ref={qrCodeView} collapsable={false} style={styles.qrCode}>
          <QrCode url={url} size={168} />
        </View>
        <AppText variant="bodyBold" align="center" selectable>
          {url}
        </AppText>
        <AppText variant="caption" color="mutedText" align="center">
          {t('link.description')}
        </AppText>
      </View>
      <InlineError message={sharingError && getErrorMessage(sharingError)} />
      <View style={styles.group}>
        <Button icon="share-variant" label={t('link.share')} onPress={() => linkSharing.mutate()} />
        <View style={styles.secondaryActions}>
          <Button
            variant="outline"
            size="small"
            icon={copying.isSuccess ? 'check' : 'content-copy'}
            label={t(copying.isSuccess ? 'common:linkCopied' : 'common:copyLink')}
            onPress={() => copying.mutate()}
            style={styles.secondaryAction}
          />
          <Button
            variant="outline"
            size="small"
            icon="qrcode"
            label={t('link.shareQrCode')}
            onPress={() => qrCodeView.current && qrCodeSharing.mutate(qrCodeView.current)}
            style={styles.secondaryAction}
          />
        </View>
        <Button
          variant="dangerText"
          size="small"
          label={t('link.revoke')}
          onPress={() => setIsConfirmingRevocation(true)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 190 },
  icon: { width: 72, height: 72, alignSelf: 'center', borderRadius: radius.pill },
  group: { gap: space.sm },
  qrCode: { alignSelf: 'center' },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  secondaryAction: { flexGrow: 1 },
});
