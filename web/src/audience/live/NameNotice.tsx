import { useState } from 'preact/hooks';
import { Dialog } from '../../shared/components/Dialog';
import { NameForm } from '../forms/NameForm';
import { t } from '../translations';
import { useLiveSession } from './LiveSessionContext';
import './NameNotice.css';

/** Says under which name something is sent, and lets a participant set it. Not for use in a form. */
export function NameNotice({ text }: { text: string }) {
  const { session, admission, participant } = useLiveSession();
  const [isEditing, setIsEditing] = useState(false);

  async function saveName(displayName: string) {
    await participant.presence.rejoin(displayName);
    setIsEditing(false);
  }

  return (
    <div class="name-notice caption">
      <span>{text}</span>
      {session.identityRequirement === 'none' && !admission.isStudentId && (
        <button class="text-button" type="button" onClick={() => setIsEditing(true)}>
          {t(admission.displayName ? 'identity.change' : 'identity.add')}
        </button>
      )}
      {isEditing && (
        <Dialog title={t('identity.dialogTitle')} onClose={() => setIsEditing(false)}>
          <p class="muted">{t('identity.dialogDescription')}</p>
          <NameForm
            kind="name"
            initialName={admission.displayName ?? ''}
            submitLabel={t('identity.save')}
            onSubmit={saveName}
          />
        </Dialog>
      )}
    </div>
  );
}
