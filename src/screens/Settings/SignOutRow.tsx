import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { ListRow } from '../../components/ListRow';
import { useUnuploadedRecordingCount } from '../../hooks/useLocalRecordings';
import { useModal } from '../../hooks/useModal';
import { useSignOutMutation } from '../../hooks/useSignIn';

export function SignOutRow() {
  const { t } = useTranslation(['account', 'recording']);
  const signOut = useSignOutMutation();
  const recordingCount = useUnuploadedRecordingCount();
  const dialog = useModal();

  return (
    <>
      <ListRow
        icon="logout"
        title={t('signOut.label')}
        hasChevron={false}
        onPress={() => dialog.open()}
      />
      <ConfirmationDialog
        isVisible={dialog.isVisible}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        isPending={signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
        onClose={dialog.close}
      >
        {recordingCount > 0 && (
          <Banner
            isRounded
            icon="microphone-outline"
            message={t('recording:signOutWarning', { count: recordingCount })}
          />
        )}
      </ConfirmationDialog>
    </>
  );
}
