import { getUserPath } from '@cuelight/domain/firestorePaths';
import { deleteAccountOperation } from '@cuelight/domain/operations/accounts';
import { useMutation } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../contexts/DependenciesProvider';
import { useToast } from '../contexts/ToastProvider';
import { callOperation } from '../services/callOperation';
import { commitTransaction } from '../services/library/commitTransaction';
import { useCurrentUser } from './useCurrentUser';
import { useFirestoreMutation } from './useFirestoreMutation';
import { useDeleteLocalRecordings } from './useLocalRecordings';

export function useSaveDisplayNameMutation() {
  const { uid } = useCurrentUser();
  return useFirestoreMutation((firestore, displayName: string) =>
    commitTransaction(firestore, (transaction) =>
      transaction.update(doc(firestore, getUserPath(uid)), { displayName }),
    ),
  );
}

export function useDeleteAccountMutation() {
  const { t } = useTranslation('account');
  const { auth, functions } = useDependencies().firebase;
  const deleteLocalRecordings = useDeleteLocalRecordings();
  const showToast = useToast();
  return useMutation({
    async mutationFn() {
      await callOperation(functions, deleteAccountOperation, {});
      // The account is gone by now, so a file that cannot be deleted must not block the sign-out.
      await deleteLocalRecordings().catch((error: unknown) =>
        console.warn('Local recordings could not be deleted', error),
      );
      await signOut(auth);
    },
    onSuccess: () => showToast({ message: t('deletion.done') }),
  });
}
