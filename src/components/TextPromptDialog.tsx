import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FormTextField } from './FormTextField';
import type { ModalProps } from './ModalLayer';
import type { TextFieldProps } from './TextField';

interface PromptFormProps {
  label: string;
  initialValue?: string;
  schema: z.ZodType<string, string>;
  /** Replaces the standard text for a value that `schema` rejects. */
  invalidMessage?: string;
  characterLimit?: number;
  inputProps?: Pick<
    TextFieldProps,
    | 'autoCapitalize'
    | 'autoComplete'
    | 'autoCorrect'
    | 'hint'
    | 'inputMode'
    | 'isPassword'
    | 'placeholder'
  >;
  confirmLabel?: string;
  isPending?: boolean;
  /** The failure of the submitted action, shown as translated text. */
  error?: unknown;
  /** Receives the parsed text. Does not close the dialog. */
  onSubmit: (text: string) => void;
  onClose: () => void;
}

interface TextPromptDialogProps extends ModalProps, PromptFormProps {
  title: string;
  message?: string;
}

/** Asks for one line of text, such as a new title. */
export function TextPromptDialog({
  isVisible,
  title,
  message,
  onHidden,
  ...formProps
}: TextPromptDialogProps) {
  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      message={message}
      onClose={formProps.onClose}
      onHidden={onHidden}
    >
      <PromptForm {...formProps} />
    </Dialog>
  );
}

// A separate component, so that each opening of the dialog starts from `initialValue`.
function PromptForm({
  label,
  initialValue = '',
  schema,
  invalidMessage,
  characterLimit,
  inputProps,
  confirmLabel,
  isPending,
  error,
  onSubmit,
  onClose,
}: PromptFormProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit } = useForm({
    defaultValues: { text: initialValue },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const submitForm = () => void handleSubmit(({ text }) => onSubmit(text))();

  return (
    <>
      <FormTextField
        {...inputProps}
        control={control}
        name="text"
        label={label}
        invalidMessage={invalidMessage}
        characterLimit={characterLimit}
        error={error ? getErrorMessage(error) : null}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={confirmLabel ?? t('save')} isLoading={isPending} onPress={submitForm} />
      <Button label={t('cancel')} variant="outline" onPress={onClose} />
    </>
  );
}
