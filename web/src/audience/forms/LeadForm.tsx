import { LEAD_CONSENT_TEXT } from '@cuelight/domain/consent';
import { leadFormSchema } from '@cuelight/domain/leads';
import { MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH } from '@cuelight/domain/limits';
import { signal } from '@preact/signals';
import { useState } from 'preact/hooks';
import { Button } from '../../shared/components/Button';
import { Checkbox, FieldError, Form, TextField } from '../../shared/components/Fields';
import { getValidationMessage } from '../../shared/errorMessages';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { language } from '../../shared/localization';
import { useEnvironment } from '../../shared/renderPage';
import { loadConnectedModules } from '../loadConnectedModules';
import { t } from '../translations';
import { SentConfirmation } from './SentConfirmation';

// Outside the component: people fill in the form as the talk ends, and the ended page replaces it.
const draft = signal<{ name?: string; email?: string; phone?: string; consent?: boolean }>({});

function updateDraft(changes: typeof draft.value): void {
  draft.value = { ...draft.value, ...changes };
}

export function LeadForm({ code, initialName = '' }: { code: string; initialName?: string }) {
  const environment = useEnvironment();
  const lead = { name: initialName, email: '', phone: '', consent: false, ...draft.value };
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const submission = useAsyncAction(async () => {
    const { firebase, submitLead } = await loadConnectedModules(environment);
    await submitLead(firebase, { code, language, lead });
  });

  const result = leadFormSchema.safeParse(lead);
  const getFieldError = (field: keyof typeof lead) =>
    wasSubmitted ? getValidationMessage(result.error, field) : undefined;
  const bindTextField = (field: 'name' | 'email' | 'phone') => ({
    label: t(`lead.${field}`),
    value: lead[field],
    error: getFieldError(field),
    onChange: (value: string) => updateDraft({ [field]: value }),
  });

  function handleSubmit() {
    setWasSubmitted(true);
    if (result.success) void submission.run();
  }

  if (submission.status === 'succeeded') {
    return (
      <SentConfirmation
        title={t('lead.sentTitle')}
        description={t('lead.sentDescription')}
        editLabel={t('lead.edit')}
        onEdit={submission.reset}
      />
    );
  }
  return (
    <Form onSubmit={handleSubmit}>
      <div class="stack stack--tight">
        <h2>{t('lead.title')}</h2>
        <p class="caption">{t('lead.description')}</p>
      </div>
      <TextField
        {...bindTextField('name')}
        autoComplete="name"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
      />
      <TextField
        {...bindTextField('email')}
        type="email"
        autoComplete="email"
        maxLength={MAX_EMAIL_LENGTH}
      />
      <TextField {...bindTextField('phone')} type="tel" autoComplete="tel" />
      <Checkbox
        isChecked={lead.consent}
        error={getFieldError('consent')}
        onChange={(consent) => updateDraft({ consent })}
      >
        {LEAD_CONSENT_TEXT[language]}
      </Checkbox>
      <FieldError message={submission.errorMessage} />
      <Button type="submit" isBusy={submission.status === 'running'}>
        {t('lead.submit')}
      </Button>
    </Form>
  );
}
