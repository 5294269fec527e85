import type { SessionSettings } from '@cuelight/domain/sessions';
import { NarrowPage } from '../../shared/components/NarrowPage';
import { useDocumentTitle } from '../../shared/hooks/useDocumentTitle';
import { NameForm } from '../forms/NameForm';
import { t } from '../translations';

interface IdentityPageProps {
  title: string;
  requirement: SessionSettings['identityRequirement'];
  onSubmit: (displayName: string) => Promise<void>;
}

export function IdentityPage({ title, requirement, onSubmit }: IdentityPageProps) {
  const kind = requirement === 'studentId' ? 'studentId' : 'name';
  useDocumentTitle(title);
  return (
    <NarrowPage>
      <div class="page-heading">
        <h1 dir="auto">{title}</h1>
        <p class="muted">{t(`identity.${kind}Description`)}</p>
      </div>
      <NameForm kind={kind} submitLabel={t('join.submit')} onSubmit={onSubmit} />
    </NarrowPage>
  );
}
