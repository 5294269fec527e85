import { createRequiredTextSchema } from '@cuelight/domain/fields';
import { MAX_DISPLAY_NAME_LENGTH } from '@cuelight/domain/limits';
import { useState } from 'preact/hooks';
import { Button } from '../../shared/components/Button';
import { Form, TextField } from '../../shared/components/Fields';
import { getValidationMessage } from '../../shared/errorMessages';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { t } from '../translations';

const nameSchema = createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH);

interface NameFormProps {
  kind: 'name' | 'studentId';
  initialName?: string;
  submitLabel: string;
  onSubmit: (displayName: string) => Promise<void>;
}

export function NameForm({ kind, initialName = '', submitLabel, onSubmit }: NameFormProps) {
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const submission = useAsyncAction(onSubmit);
  const result = nameSchema.safeParse(name);

  function handleSubmit() {
    setWasSubmitted(true);
    if (result.success) void submission.run(result.data);
  }

  return (
    <Form class="page-form" onSubmit={handleSubmit}>
      <TextField
        label={t(`identity.${kind}Label`)}
        autoComplete={kind === 'name' ? 'name' : 'off'}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        value={name}
        error={(wasSubmitted && getValidationMessage(result.error)) || submission.errorMessage}
        onChange={setName}
      />
      <Button type="submit" isBusy={submission.status === 'running'}>
        {submitLabel}
      </Button>
    </Form>
  );
}
