import { MAX_TITLE_LENGTH } from '@cuelight/domain/limits';
import type { PollSet } from '@cuelight/domain/polls';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../contexts/DependenciesProvider';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFirestoreMutation } from '../../hooks/useFirestoreMutation';
import type { ModalState } from '../../hooks/useModal';
import { useAppNavigation } from '../../navigation/routes';
import { createDocumentId } from '../../services/createDocumentId';
import { createPollSet, duplicatePollSet } from '../../services/library/pollSetWrites';
import { truncateText } from '../../utils/truncateText';
import { TitleDialog } from './TitleDialog';

/** Creates a poll set and opens it. The modal's subject is the set to copy, or `null` for none. */
export function NewPollSetDialog({ modal }: { modal: ModalState<PollSet | null> }) {
  const { t } = useTranslation('prepare');
  const { firebase } = useDependencies();
  const { uid } = useCurrentUser();
  const navigation = useAppNavigation();
  const source = modal.subject;
  const [pollSetId, setPollSetId] = useState(() => createDocumentId(firebase.firestore));

  const create = useFirestoreMutation((firestore, title: string) => {
    const pollSet = { pollSetId, ownerId: uid, title };
    return source
      ? duplicatePollSet(firestore, source.id, pollSet)
      : createPollSet(firestore, pollSet);
  });

  return (
    <TitleDialog
      modal={modal}
      heading={t(source ? 'pollSet.duplicateHeading' : 'library.newPollSet')}
      initialTitle={
        source
          ? truncateText(t('pollSet.copyTitle', { title: source.title }), MAX_TITLE_LENGTH)
          : ''
      }
      confirmLabel={t(source ? 'pollSet.duplicate' : 'pollSet.create')}
      mutation={create}
      onHidden={(isSaved) => {
        if (isSaved) {
          navigation.push('PollSet', { pollSetId });
        }
        setPollSetId(createDocumentId(firebase.firestore));
      }}
    />
  );
}
