import { NarrowPage } from '../shared/components/NarrowPage';
import { useDocumentTitle } from '../shared/hooks/useDocumentTitle';
import de from '../localization/de/legal.json';
import en from '../localization/en/legal.json';
import es from '../localization/es/legal.json';
import { createTranslator } from '../shared/localization';
import './LegalPage.css';

declare module '../shared/localization' {
  interface WebResources {
    legal: typeof en;
  }
}

const t = createTranslator('legal', { en, es, de });

export type LegalDocument = 'privacy' | 'terms';

export function LegalPage({ name }: { name: LegalDocument }) {
  const { operator } = WEB_CONFIGURATION;
  const { title, introduction, sections } = t(name, { returnObjects: true });
  useDocumentTitle(title);

  return (
    <NarrowPage>
      <article class="legal-document">
        <div class="stack">
          <h1>{title}</h1>
          <p class="legal-document__introduction">{introduction}</p>
        </div>
        {Object.values<Record<string, string>>(sections).map(({ heading, ...paragraphs }) => (
          <section key={heading}>
            <h2>{heading}</h2>
            {Object.values(paragraphs).map((paragraph) => (
              <p key={paragraph}>{paragraph}</p>
            ))}
          </section>
        ))}
        <section>
          <h2>{t('contact')}</h2>
          <p>{t('operator', { name: operator.name })}</p>
          <a href={`mailto:${operator.email}`}>{operator.email}</a>
          <a href="/delete-account">{t('deleteAccount')}</a>
        </section>
      </article>
    </NarrowPage>
  );
}
