import { MAX_SURVEY_POLL_COUNT } from '@cuelight/domain/limits';
import {
  DEFAULT_SESSION_SETTINGS,
  type Session,
  type SessionSettings,
} from '@cuelight/domain/sessions';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { ClosingDateField } from './ClosingDateField';
import { SessionSettingsFields } from './SessionSettingsFields';

type SessionOptions = Pick<Session, 'mode' | 'closesAt'> & { settings: SessionSettings };

interface SessionOptionsSheetProps {
  isVisible: boolean;
  hasDeck: boolean;
  pollCount: number;
  onClose: () => void;
  /** Called once the sheet has gone. The choices stay, in case starting fails. */
  onStart: (options: SessionOptions) => void;
}

export function SessionOptionsSheet({
  isVisible,
  hasDeck,
  pollCount,
  onClose,
  onStart,
}: SessionOptionsSheetProps) {
  const { t } = useTranslation('remote');
  const [mode, setMode] = useState<Session['mode']>('live');
  const [closesAt, setClosesAt] = useState<number | null>(null);
  const [settings, setSettings] = useState(DEFAULT_SESSION_SETTINGS);
  const isStartRequested = useRef(false);
  const isSurvey = mode === 'survey';
  const canBeSurvey = pollCount > 0 && pollCount <= MAX_SURVEY_POLL_COUNT;

  function requestStart() {
    isStartRequested.current = true;
    onClose();
  }

  function startIfRequested() {
    if (isStartRequested.current) {
      isStartRequested.current = false;
      onStart({ mode, closesAt: isSurvey ? closesAt : null, settings });
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('start.options')}
      isPadded={false}
      onClose={onClose}
      onHidden={startIfRequested}
      footer={
        <Button
          icon="play"
          label={t(isSurvey ? 'start.openSurvey' : 'start.goLive')}
          onPress={requestStart}
        />
      }
    >
      <ListRow
        icon="presentation-play"
        title={t('start.liveMode')}
        subtitle={t('start.liveModeDescription')}
        isTitleBold
        isChecked={!isSurvey}
        onPress={() => setMode('live')}
      />
      <ListRow
        icon="clipboard-check-outline"
        title={t('start.surveyMode')}
        subtitle={
          canBeSurvey
            ? t('start.surveyModeDescription')
            : t('start.surveyNeedsPolls', { maxCount: MAX_SURVEY_POLL_COUNT })
        }
        isTitleBold
        isChecked={isSurvey}
        isDisabled={!canBeSurvey}
        onPress={() => setMode('survey')}
      />
      {isSurvey && <ClosingDateField value={closesAt} onChange={setClosesAt} />}
      <SessionSettingsFields
        settings={settings}
        hasSlides={hasDeck && !isSurvey}
        onChange={(change) => setSettings({ ...settings, ...change })}
      />
    </BottomSheet>
  );
}
