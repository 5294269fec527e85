import { formatClock } from '@cuelight/domain/formatClock';
import { formatJoinCode } from '@cuelight/domain/joinCodes';
import { endSessionOperation } from '@cuelight/domain/operations/sessions';
import {
  mdiAccountMultiple,
  mdiArrowLeft,
  mdiProjector,
  mdiQrcode,
  mdiTimerOutline,
} from '@mdi/js';
import { useState } from 'preact/hooks';
import { callOperation } from '../../../../src/services/callOperation';
import { Button } from '../../shared/components/Button';
import { Icon } from '../../shared/components/Icon';
import { useServerTime } from '../../shared/hooks/useServerTime';
import { formatNumber } from '../../shared/localization';
import { ConfirmationDialog } from '../components/ConfirmationDialog';
import { usePresenter } from '../PresenterContext';
import { LIBRARY_HREF } from '../routes';
import { t } from '../translations';
import { JoinDialog } from './JoinDialog';
import { useLiveSession } from './LiveSessionContext';
import { ProjectorDialog } from './ProjectorDialog';

const CLOCK_INTERVAL_MS = 500;

function ElapsedTime() {
  const liveSession = useLiveSession();
  const serverTimeMs = useServerTime(liveSession, CLOCK_INTERVAL_MS);
  const time = formatClock(serverTimeMs - liveSession.session.startedAt);
  return (
    <span class="live-header__figure" role="timer" aria-label={t('slides.elapsed', { time })}>
      <Icon path={mdiTimerOutline} size={18} />
      {time}
    </span>
  );
}

export function LiveHeader() {
  const { functions } = usePresenter();
  const { session, metrics } = useLiveSession();
  const { mode } = session;
  const [openDialog, setOpenDialog] = useState<'join' | 'projector' | 'end' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const code = formatJoinCode(session.code);

  return (
    <header class="live-header">
      <div class="live-header__title">
        <a class="icon-button icon-button--plain" href={LIBRARY_HREF} aria-label={t('header.back')}>
          <Icon path={mdiArrowLeft} />
        </a>
        <h1 dir="auto">{session.title}</h1>
        {metrics && (
          <span
            class="live-header__figure"
            role="img"
            aria-label={t('header.connected', { count: metrics.audienceCount })}
          >
            <Icon path={mdiAccountMultiple} size={18} />
            {formatNumber(metrics.audienceCount)}
          </span>
        )}
        {mode === 'live' && <ElapsedTime />}
      </div>
      <div class="action-row">
        <Button
          variant="secondary"
          size="small"
          iconPath={mdiQrcode}
          label={t('header.joinCode', { code })}
          onClick={() => setOpenDialog('join')}
        >
          {code}
        </Button>
        <Button
          variant="secondary"
          size="small"
          iconPath={mdiProjector}
          onClick={() => setOpenDialog('projector')}
        >
          {t('header.projector')}
        </Button>
        <Button variant="secondary" size="small" onClick={() => setOpenDialog('end')}>
          {t(`end.${mode}.button`)}
        </Button>
      </div>
      {openDialog === 'join' && <JoinDialog onClose={closeDialog} />}
      {openDialog === 'projector' && <ProjectorDialog onClose={closeDialog} />}
      {openDialog === 'end' && (
        <ConfirmationDialog
          title={t(`end.${mode}.title`)}
          message={t(`end.${mode}.message`)}
          confirmLabel={t(`end.${mode}.confirm`)}
          cancelLabel={t(`end.${mode}.cancel`)}
          action={() => callOperation(functions, endSessionOperation, { sessionId: session.id })}
          onClose={closeDialog}
        />
      )}
    </header>
  );
}
