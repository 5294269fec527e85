import { formatJoinCode } from '@cuelight/domain/joinCodes';
import { getJoinUrl } from '@cuelight/domain/links';
import { QrCode } from '../../shared/components/QrCode';
import { t } from '../translations';
import { useProjectedSession } from './ProjectorContext';
import './sessionViews.css';

export function JoinPanel() {
  const { code } = useProjectedSession().session;
  return (
    <aside class="side-panel join-panel" aria-label={t('join.label')}>
      <QrCode url={getJoinUrl(location.origin, code)} label={t('join.qrCode')} />
      <p class="join-panel__address">{location.host}</p>
      <p class="projector-code">{formatJoinCode(code)}</p>
    </aside>
  );
}

/** One line in place of the panel, where the content needs the width. */
export function JoinLine() {
  const { code } = useProjectedSession().session;
  return (
    <aside class="join-line" aria-label={t('join.label')}>
      {t('join.address', { address: location.host })}
      <strong class="projector-code">{formatJoinCode(code)}</strong>
    </aside>
  );
}
