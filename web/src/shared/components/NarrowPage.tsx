import type { ComponentChildren } from 'preact';
import { tCommon } from '../localization';
import { Wordmark } from './Logo';
import './NarrowPage.css';

/** One centred column under the wordmark, for forms and whole-page states. */
export function NarrowPage({ children }: { children: ComponentChildren }) {
  return (
    <div class="narrow-page">
      <header>
        <Wordmark />
      </header>
      <main class="narrow-page__content">{children}</main>
      <footer class="narrow-page__footer caption">
        <a href="/privacy">{tCommon('privacy')}</a>
        <a href="/terms">{tCommon('terms')}</a>
      </footer>
    </div>
  );
}
