import { updateSessionSettings } from '../../../../src/services/live/sessionWrites';
import { Checkbox } from '../../shared/components/Fields';
import { showErrorToast } from '../components/toasts';
import { usePresenter } from '../PresenterContext';
import { t } from '../translations';
import { useLiveSession } from './LiveSessionContext';

const SETTINGS = [
  { field: 'requiresQuestionApproval', name: 'approval', needsSlides: false },
  { field: 'areReactionsEnabled', name: 'reactions', needsSlides: true },
  { field: 'isSlideSharingEnabled', name: 'slideSharing', needsSlides: true },
] as const;

export function SessionSettings() {
  const { firestore } = usePresenter();
  const { session, isReconnecting } = useLiveSession();
  const settings = SETTINGS.filter(({ needsSlides }) => !needsSlides || session.slide !== null);

  return (
    <fieldset class="stack" disabled={isReconnecting}>
      <legend class="section-title">{t('settings.title')}</legend>
      {settings.map(({ field, name }) => (
        <Checkbox
          key={field}
          isChecked={session[field]}
          onChange={(isChecked) =>
            void updateSessionSettings(firestore, session.id, { [field]: isChecked }).catch(
              showErrorToast,
            )
          }
        >
          {t(`settings.${name}`)}
          <span class="setting-description caption">{t(`settings.${name}Description`)}</span>
        </Checkbox>
      ))}
    </fieldset>
  );
}
