import { profileNameSchema } from '@cuelight/domain/fields';
import { MAX_DISPLAY_NAME_LENGTH } from '@cuelight/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { TextPromptDialog } from '../../components/TextPromptDialog';
import { useSaveDisplayNameMutation } from '../../hooks/useAccountMutations';
import { useCurrentUser, useUserProfile } from '../../hooks/useCurrentUser';
import { useModal } from '../../hooks/useModal';
import { radius } from '../../styles/designTokens';

export function ProfileRow() {
  const { t } = useTranslation('account');
  const { email } = useCurrentUser();
  const { displayName } = useUserProfile();
  const saveName = useSaveDisplayNameMutation();
  const dialog = useModal();

  function openDialog() {
    saveName.reset();
    dialog.open();
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="account" iconSize={28} style={styles.avatar} />}
        title={displayName || t('settings.addName')}
        subtitle={email}
        hasDivider={false}
        onPress={openDialog}
      />
      <TextPromptDialog
        isVisible={dialog.isVisible}
        title={t('settings.yourName')}
        label={t('settings.name')}
        initialValue={displayName}
        schema={profileNameSchema}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        inputProps={{ autoCapitalize: 'words', autoComplete: 'name' }}
        isPending={saveName.isPending}
        error={saveName.error}
        onSubmit={(name) => saveName.mutate(name, { onSuccess: dialog.close })}
        onClose={dialog.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 52, height: 52, borderRadius: radius.pill },
});
