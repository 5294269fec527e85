import { parseJoinCode } from '@cuelight/domain/joinCodes';
import { getPageUrl } from '@cuelight/domain/links';
import {
  pairProjectorOperation,
  unpairProjectorsOperation,
} from '@cuelight/domain/operations/projector';
import { useState } from 'preact/hooks';
import { callOperation } from '../../../../src/services/callOperation';
import { formatAddress } from '../../../../src/utils/formatAddress';
import { Button } from '../../shared/components/Button';
import { Dialog } from '../../shared/components/Dialog';
import { FieldError, Form, TextField } from '../../shared/components/Fields';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { showToast } from '../components/toasts';
import { usePresenter } from '../PresenterContext';
import { t } from '../translations';
import { useLiveSession } from './LiveSessionContext';

export function ProjectorDialog({ onClose }: { onClose: () => void }) {
  const { functions } = usePresenter();
  const sessionId = useLiveSession().session.id;
  const [codeText, setCodeText] = useState('');
  const [isCodeMalformed, setIsCodeMalformed] = useState(false);
  const projectorUrl = getPageUrl(location.origin, 'projector');

  const pairing = useAsyncAction(async (pairingCode: string) => {
    await callOperation(functions, pairProjectorOperation, { sessionId, pairingCode });
    showToast({ message: t('projector.paired') });
    onClose();
  });
  const unpairing = useAsyncAction(async () => {
    await callOperation(functions, unpairProjectorsOperation, { sessionId });
    showToast({ message: t('projector.unpaired') });
    onClose();
  });

  function submitCode() {
    const pairingCode = parseJoinCode(codeText);
    setIsCodeMalformed(pairingCode === null);
    if (pairingCode !== null) void pairing.run(pairingCode);
  }

  return (
    <Dialog title={t('projector.title')} onClose={onClose}>
      <p class="muted">{t('projector.instructions')}</p>
      <a class="projector-address" href={projectorUrl} target="_blank" rel="noopener">
        {formatAddress(projectorUrl)}
      </a>
      <Form onSubmit={submitCode}>
        <TextField
          label={t('projector.codeLabel')}
          value={codeText}
          autoComplete="off"
          error={isCodeMalformed ? t('projector.codeInvalid') : pairing.errorMessage}
          onChange={setCodeText}
        />
        <Button type="submit" isBusy={pairing.status === 'running'}>
          {t('projector.pair')}
        </Button>
      </Form>
      <FieldError message={unpairing.errorMessage} />
      <Button
        variant="plain"
        isBusy={unpairing.status === 'running'}
        onClick={() => void unpairing.run()}
      >
        {t('projector.unpair')}
      </Button>
    </Dialog>
  );
}
