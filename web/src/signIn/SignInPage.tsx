import {
  formatSignInCode,
  getSignInAppUrl,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type SignInLink,
} from '@cuelight/domain/signIn';
import { mdiCellphoneKey, mdiLinkOff } from '@mdi/js';
import de from '../localization/de/signIn.json';
import en from '../localization/en/signIn.json';
import es from '../localization/es/signIn.json';
import { LinkButton } from '../shared/components/Button';
import { NarrowPage } from '../shared/components/NarrowPage';
import { StatusMessage } from '../shared/components/StatusMessage';
import { useDocumentTitle } from '../shared/hooks/useDocumentTitle';
import { createTranslator } from '../shared/localization';
import './SignInPage.css';

declare module '../shared/localization' {
  interface WebResources {
    signIn: typeof en;
  }
}

const t = createTranslator('signIn', { en, es, de });

/** Never redeems the code itself, so a mail scanner that opens the link cannot use it up. */
export function SignInPage({ link }: { link: SignInLink | null }) {
  useDocumentTitle(t('title'));

  if (!link) {
    return (
      <NarrowPage>
        <StatusMessage
          heading="h1"
          tone="warning"
          iconPath={mdiLinkOff}
          title={t('incompleteTitle')}
          description={t('incompleteDescription')}
        />
      </NarrowPage>
    );
  }
  return (
    <NarrowPage>
      <StatusMessage
        heading="h1"
        iconPath={mdiCellphoneKey}
        title={t('title')}
        description={t('description')}
      >
        <LinkButton href={getSignInAppUrl(link)}>{t('openApp')}</LinkButton>
        <div class="sign-in-code stack stack--tight">
          <p class="muted">{t('typeCode')}</p>
          <p class="sign-in-code__value tabular" translate={false}>
            {formatSignInCode(link.code)}
          </p>
          <p class="muted caption">{t('lifetime', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}</p>
        </div>
      </StatusMessage>
    </NarrowPage>
  );
}
