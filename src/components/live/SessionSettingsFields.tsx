import { sessionSettingsSchema, type SessionSettings } from '@cuelight/domain/sessions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../styles/designTokens';
import { AppText } from '../AppText';
import { ChipGroup } from '../ChipGroup';
import { SwitchRow } from '../SwitchRow';

interface SessionSettingsFieldsProps {
  settings: SessionSettings;
  /** Adds the settings that apply to slides. */
  hasSlides: boolean;
  isDisabled?: boolean;
  onChange: (change: Partial<SessionSettings>) => void;
}

export function SessionSettingsFields({
  settings,
  hasSlides,
  isDisabled,
  onChange,
}: SessionSettingsFieldsProps) {
  const { t } = useTranslation('remote');
  return (
    <>
      <SwitchRow
        label={t('settings.approval')}
        description={t('settings.approvalDescription')}
        value={settings.requiresQuestionApproval}
        isDisabled={isDisabled}
        onValueChange={(requiresQuestionApproval) => onChange({ requiresQuestionApproval })}
      />
      {hasSlides && (
        <>
          <SwitchRow
            label={t('settings.reactions')}
            description={t('settings.reactionsDescription')}
            value={settings.areReactionsEnabled}
            isDisabled={isDisabled}
            onValueChange={(areReactionsEnabled) => onChange({ areReactionsEnabled })}
          />
          <SwitchRow
            label={t('settings.slideSharing')}
            description={t('settings.slideSharingDescription')}
            value={settings.isSlideSharingEnabled}
            isDisabled={isDisabled}
            onValueChange={(isSlideSharingEnabled) => onChange({ isSlideSharingEnabled })}
          />
        </>
      )}
      <View style={styles.identity}>
        <AppText>{t('settings.identity')}</AppText>
        <AppText variant="caption" color="mutedText">
          {t('settings.identityDescription')}
        </AppText>
        <ChipGroup
          label={t('settings.identity')}
          options={sessionSettingsSchema.shape.identityRequirement.options.map((value) => ({
            value,
            label: t(`settings.identityOptions.${value}`),
          }))}
          value={settings.identityRequirement}
          isDisabled={isDisabled}
          onChange={(identityRequirement) => onChange({ identityRequirement })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 2, paddingHorizontal: space.lg, paddingTop: space.md },
});
