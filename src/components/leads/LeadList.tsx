import type { Lead } from '@cuelight/domain/leads';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesProvider';
import { useToast } from '../../contexts/ToastProvider';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatters } from '../../hooks/useFormatters';
import { useDeleteLeadMutation } from '../../hooks/useLeads';
import { useModal } from '../../hooks/useModal';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { radius, sizes, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { AppText } from '../AppText';
import { ConfirmationDialog } from '../ConfirmationDialog';
import { ListRow } from '../ListRow';

interface LeadListProps {
  leads: readonly Lead[];
  onEndReached?: () => void;
}

/** An address may hold `?` or `&`, which would otherwise add headers to the mail. */
function getMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

const LeadRow = memo(function LeadRow({
  lead,
  onPress,
}: {
  lead: Lead;
  onPress: (lead: Lead) => void;
}) {
  const styles = useThemedStyles(createStyles);
  const { formatDate } = useFormatters();
  return (
    <ListRow
      title={lead.name}
      subtitle={[lead.email, lead.phone].filter(Boolean).join(' · ')}
      leading={
        <View aria-hidden style={styles.avatar}>
          <AppText variant="heading" color="accent" allowFontScaling={false}>
            {Array.from(lead.name)[0]?.toUpperCase()}
          </AppText>
        </View>
      }
      onPress={() => onPress(lead)}
      testID="lead-row"
    >
      <AppText variant="caption" color="mutedText" numberOfLines={1}>
        {`${formatDate(lead.createdAt)} · ${lead.sessionTitle}`}
      </AppText>
    </ListRow>
  );
});

export function LeadList({ leads, onEndReached }: LeadListProps) {
  const { t } = useTranslation(['summary', 'common']);
  const { clipboard } = useDependencies();
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const actionSheet = useModal<Lead>();
  const deleteDialog = useModal<Lead>();
  const deletion = useDeleteLeadMutation(deleteDialog.close);

  function getActions(lead: Lead): SheetAction[] {
    const { name, email, phone } = lead;
    const actions: SheetAction[] = [];
    if (email) {
      actions.push({
        label: t('leads.sendEmail'),
        description: email,
        icon: 'email-outline',
        onPress: () => openUrl(getMailUrl(email)),
      });
    }
    if (phone) {
      actions.push({
        label: t('leads.call'),
        description: phone,
        icon: 'phone-outline',
        onPress: () => openUrl(`tel:${phone}`),
      });
    }
    return [
      ...actions,
      {
        label: t('leads.copy'),
        icon: 'content-copy',
        onPress: () => {
          clipboard
            .copyText([name, email, phone].filter(Boolean).join('\n'))
            .then(() => showToast({ message: t('leads.copied') }), showErrorToast);
        },
      },
      {
        label: t('leads.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => {
          deletion.reset();
          deleteDialog.open(lead);
        },
      },
    ];
  }

  const deletedLead = deleteDialog.subject;
  return (
    <>
      <FlatList
        data={leads}
        keyExtractor={(lead) => lead.id}
        renderItem={({ item }) => <LeadRow lead={item} onPress={actionSheet.open} />}
        onEndReached={onEndReached}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {actionSheet.subject && (
        <ActionSheet
          isVisible={actionSheet.isVisible}
          title={actionSheet.subject.name}
          actions={getActions(actionSheet.subject)}
          onClose={actionSheet.close}
        />
      )}
      {deletedLead && (
        <ConfirmationDialog
          isVisible={deleteDialog.isVisible}
          title={t('leads.deleteTitle', { name: deletedLead.name })}
          message={t('leads.deleteMessage')}
          confirmLabel={t('common:delete')}
          isDestructive
          isPending={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate({ leadId: deletedLead.id })}
          onClose={deleteDialog.close}
        />
      )}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    avatar: {
      width: sizes.minTouchTarget,
      height: sizes.minTouchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: palette.accentTint,
    },
  });
