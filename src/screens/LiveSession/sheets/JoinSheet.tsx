import { formatJoinCode } from '@cuelight/domain/joinCodes';
import { getJoinUrl } from '@cuelight/domain/links';
import type { Session } from '@cuelight/domain/sessions';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import type { ModalProps } from '../../../components/ModalLayer';
import { QrCode } from '../../../components/QrCode';
import { useDependencies } from '../../../contexts/DependenciesProvider';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { space } from '../../../styles/designTokens';
import { formatAddress } from '../../../utils/formatAddress';

const MAX_QR_CODE_SIZE = 220;
const QR_CODE_HEIGHT_FRACTION = 0.28;

export function JoinSheet({ session, ...modalProps }: ModalProps & { session: Session }) {
  const { t } = useTranslation(['remote', 'common']);
  const { webUrl, shareSheet, clipboard } = useDependencies();
  const getErrorMessage = useErrorMessage();
  const { height } = useWindowDimensions();
  const url = getJoinUrl(webUrl, session.code);
  const code = formatJoinCode(session.code);

  const copyLink = useMutation({ mutationFn: () => clipboard.copyText(url) });
  const shareLink = useMutation({
    mutationFn: () =>
      shareSheet.shareLink({
        url,
        title: session.title,
        message: t('join.shareMessage', { title: session.title, code }),
      }),
  });
  const error = copyLink.error ?? shareLink.error;

  return (
    <BottomSheet
      {...modalProps}
      title={t('join.title')}
      onHidden={copyLink.reset}
      footer={
        <>
          <InlineError message={error && getErrorMessage(error)} />
          <View style={styles.buttons}>
            <Button
              variant="outline"
              icon={copyLink.isSuccess ? 'check' : 'content-copy'}
              label={t(copyLink.isSuccess ? 'common:linkCopied' : 'common:copyLink')}
              onPress={() => copyLink.mutate()}
              style={styles.button}
            />
            <Button
              icon="share-variant-outline"
              label={t('common:share')}
              onPress={() => shareLink.mutate()}
              style={styles.button}
            />
          </View>
        </>
      }
    >
      <QrCode url={url} size={Math.min(MAX_QR_CODE_SIZE, height * QR_CODE_HEIGHT_FRACTION)} />
      <View style={styles.instructions}>
        <AppText color="mutedText" align="center">
          {t('join.instructions', { address: formatAddress(webUrl) })}
        </AppText>
        <AppText variant="display" align="center" selectable style={styles.code}>
          {code}
        </AppText>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: space.xs },
  code: { fontSize: 38, lineHeight: 46, letterSpacing: 3 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
