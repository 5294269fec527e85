import { formatJoinCode } from '@cuelight/domain/joinCodes';
import { getJoinUrl } from '@cuelight/domain/links';
import { mdiCheck, mdiContentCopy } from '@mdi/js';
import { Button } from '../../shared/components/Button';
import { Dialog } from '../../shared/components/Dialog';
import { FieldError } from '../../shared/components/Fields';
import { QrCode } from '../../shared/components/QrCode';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { tCommon } from '../../shared/localization';
import { t } from '../translations';
import { useLiveSession } from './LiveSessionContext';

export function JoinDialog({ onClose }: { onClose: () => void }) {
  const { code } = useLiveSession().session;
  const url = getJoinUrl(location.origin, code);
  const copying = useAsyncAction(() => navigator.clipboard.writeText(url));
  const isCopied = copying.status === 'succeeded';

  return (
    <Dialog title={t('join.title')} onClose={onClose}>
      <div class="join-details">
        <QrCode url={url} label={t('join.qrCode')} />
        <p class="muted">{t('join.instructions', { address: location.host })}</p>
        <strong>{formatJoinCode(code)}</strong>
        <p class="caption">{url}</p>
      </div>
      <FieldError message={copying.status === 'failed' ? tCommon('share.failed') : undefined} />
      <Button iconPath={isCopied ? mdiCheck : mdiContentCopy} onClick={() => void copying.run()}>
        {tCommon(isCopied ? 'share.copied' : 'share.copy')}
      </Button>
    </Dialog>
  );
}
