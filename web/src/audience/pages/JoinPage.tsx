import { OperationError } from '@cuelight/domain/errors';
import { JOIN_CODE_LENGTH, parseJoinCode } from '@cuelight/domain/joinCodes';
import { MAX_DISPLAY_NAME_LENGTH } from '@cuelight/domain/limits';
import { getJoinUrl, getPermanentUrl } from '@cuelight/domain/links';
import { useState } from 'preact/hooks';
import { Button } from '../../shared/components/Button';
import { Form, TextField } from '../../shared/components/Fields';
import { NarrowPage } from '../../shared/components/NarrowPage';
import { getErrorCodeMessage } from '../../shared/errorMessages';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useDocumentTitle } from '../../shared/hooks/useDocumentTitle';
import { tCommon } from '../../shared/localization';
import { requestedNames } from '../storage';
import { t } from '../translations';
import { fetchLinkState } from '../useLinkState';
import { JoinCodeInput, normalizeCodeInput } from './JoinCodeInput';

const PERMANENT_LINK_PATTERN = /\/p\/([\w-]+)/;

async function openSession(code: string, displayName: string): Promise<void> {
  const linkPath = getJoinUrl('', code);
  const link = await fetchLinkState(linkPath);
  if (link.kind === 'unknownCode') {
    throw new OperationError('unknownCode', `No session has code ${code}`);
  }
  // A name is no student id; the next page asks for that.
  if (link.kind === 'live' && link.identityRequirement !== 'studentId' && displayName) {
    requestedNames.write(code, displayName);
  }
  location.assign(linkPath);
}

/** `unknownCode` is the code of the link that led here because no session has it. */
export function JoinPage({ unknownCode }: { unknownCode?: string }) {
  const [codeText, setCodeText] = useState(normalizeCodeInput(unknownCode ?? ''));
  const [codeError, setCodeError] = useState(unknownCode && getErrorCodeMessage('unknownCode'));
  const [displayName, setDisplayName] = useState('');
  const join = useAsyncAction(openSession);
  useDocumentTitle(t('join.title'));

  function handleCodeChange(text: string) {
    const slug = PERMANENT_LINK_PATTERN.exec(text)?.[1];
    if (slug) return location.assign(getPermanentUrl('', slug));
    setCodeText(normalizeCodeInput(text));
    setCodeError(undefined);
    join.reset();
  }

  function handleSubmit() {
    const code = parseJoinCode(codeText);
    if (code) {
      setCodeError(undefined);
      void join.run(code, displayName.trim());
    } else {
      const isIncomplete = codeText.length < JOIN_CODE_LENGTH;
      setCodeError(t(isIncomplete ? 'join.codeIncomplete' : 'join.codeHasLookAlike'));
    }
  }

  return (
    <NarrowPage>
      <div class="page-heading">
        <h1>{t('join.title')}</h1>
        <p class="muted">{t('join.description')}</p>
      </div>
      <Form class="page-form" onSubmit={handleSubmit}>
        <JoinCodeInput
          value={codeText}
          error={codeError || join.errorMessage}
          onChange={handleCodeChange}
        />
        <TextField
          label={t('join.nameLabel')}
          placeholder={tCommon('anonymous')}
          autoComplete="name"
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          value={displayName}
          onChange={setDisplayName}
        />
        <Button type="submit" isBusy={join.status === 'running'}>
          {t('join.submit')}
        </Button>
        <p class="caption centered-text">{t('join.noAccount')}</p>
      </Form>
    </NarrowPage>
  );
}
