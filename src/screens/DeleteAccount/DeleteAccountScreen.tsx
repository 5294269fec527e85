import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReauthenticationForm } from '../../components/account/ReauthenticationForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { Icon, type IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDeleteAccountMutation } from '../../hooks/useAccountMutations';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useModal } from '../../hooks/useModal';
import { useManageSubscriptionMutation } from '../../hooks/usePurchases';
import { space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const styles = useThemedStyles(createStyles);
  const { email } = useCurrentUser();
  const showErrorToast = useErrorToast();
  const manageSubscription = useManageSubscriptionMutation();
  const deleteAccount = useDeleteAccountMutation();
  const dialog = useModal();

  function openDialog() {
    deleteAccount.reset();
    dialog.open();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} />}
      isScrollable
      isPadded
      width="form"
    >
      <AppText role="heading" variant="title">
        {t('deletion.headline')}
      </AppText>
      <Consequence icon="trash-can-outline" text={t('deletion.contentLost')} />
      <Consequence icon="link-variant-off" text={t('deletion.linksClosed')} />
      <Card style={styles.billingWarning}>
        <AppText variant="bodyBold" color="warning">
          {t('deletion.billingTitle')}
        </AppText>
        <AppText variant="caption" color="warning">
          {t('deletion.billingMessage')}
        </AppText>
        <Button
          variant="text"
          size="small"
          label={t('manageSubscription')}
          style={styles.billingButton}
          onPress={() => manageSubscription.mutate(undefined, { onError: showErrorToast })}
        />
      </Card>
      <ReauthenticationForm
        submitButton={{ label: t('deletion.submit'), variant: 'danger' }}
        onSuccess={openDialog}
      />
      <ConfirmationDialog
        isVisible={dialog.isVisible}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage', { email })}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.keep')}
        isDestructive
        isPending={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={deleteAccount.mutate}
        onClose={dialog.close}
      />
    </Screen>
  );
}

function Consequence({ icon, text }: { icon: IconName; text: string }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.consequence}>
      <Icon name={icon} size={22} color="danger" />
      <AppText style={styles.consequenceText}>{text}</AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    consequence: { flexDirection: 'row', gap: space.md },
    consequenceText: { flex: 1 },
    billingWarning: {
      gap: space.xs,
      paddingBottom: space.xs,
      borderWidth: 0,
      backgroundColor: palette.warningTint,
    },
    billingButton: { alignSelf: 'flex-start', marginStart: -space.sm },
  });
