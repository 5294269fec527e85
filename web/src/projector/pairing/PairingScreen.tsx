import { formatJoinCode } from '@cuelight/domain/joinCodes';
import type { Functions } from 'firebase/functions';
import { Spinner } from '../../shared/components/Button';
import { Logo } from '../../shared/components/Logo';
import { useDocumentTitle } from '../../shared/hooks/useDocumentTitle';
import { formatNumber } from '../../shared/localization';
import { ProjectorFrame } from '../ProjectorFrame';
import { t } from '../translations';
import { usePairingCode } from './usePairingCode';
import './pairing.css';

const STEP_KEYS = ['pairing.startStep', 'pairing.menuStep', 'pairing.codeStep'] as const;

interface PairingScreenProps {
  functions: Functions;
  isConnectionLost: boolean;
}

export function PairingScreen({ functions, isConnectionLost }: PairingScreenProps) {
  const state = usePairingCode(functions, isConnectionLost);
  useDocumentTitle(t('pairing.title'));

  return (
    <ProjectorFrame isConnectionLost={isConnectionLost}>
      <div class="pairing">
        <Logo />
        <h1>{t('pairing.title')}</h1>
        <div class="pairing__code" role="status" aria-label={t('pairing.codeLabel')}>
          {state.status === 'valid' && (
            <strong class="projector-code">{formatJoinCode(state.pairingCode)}</strong>
          )}
          {state.status === 'missing' && <Spinner />}
          {state.status === 'failed' && <p>{state.errorMessage}</p>}
        </div>
        <ol class="pairing__steps plain-list">
          {STEP_KEYS.map((key, index) => (
            <li key={key}>
              <span class="tone-accent" aria-hidden="true">
                {formatNumber(index + 1)}
              </span>
              {t(key)}
            </li>
          ))}
        </ol>
      </div>
    </ProjectorFrame>
  );
}
