import { titleSchema } from '@cuelight/domain/fields';
import { MAX_TITLE_LENGTH } from '@cuelight/domain/limits';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ModalState } from '../../hooks/useModal';
import { TextPromptDialog } from '../TextPromptDialog';

interface TitleDialogProps {
  modal: Pick<ModalState<unknown>, 'isVisible' | 'close'>;
  heading: string;
  initialTitle?: string;
  confirmLabel?: string;
  /** Stores the title. The dialog closes when it succeeds. */
  mutation: UseMutationResult<void, Error, string>;
  onHidden?: (isSaved: boolean) => void;
}

export function TitleDialog({
  modal,
  heading,
  initialTitle,
  confirmLabel,
  mutation,
  onHidden,
}: TitleDialogProps) {
  const { t } = useTranslation('prepare');
  return (
    <TextPromptDialog
      isVisible={modal.isVisible}
      title={heading}
      label={t('library.titleLabel')}
      initialValue={initialTitle}
      schema={titleSchema}
      characterLimit={MAX_TITLE_LENGTH}
      confirmLabel={confirmLabel}
      isPending={mutation.isPending}
      error={mutation.error}
      onSubmit={(title) => mutation.mutate(title, { onSuccess: modal.close })}
      onClose={modal.close}
      onHidden={() => {
        onHidden?.(mutation.isSuccess);
        mutation.reset();
      }}
    />
  );
}
