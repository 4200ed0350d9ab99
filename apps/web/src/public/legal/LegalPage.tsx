import { getSiteEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { selectLanguage } from '@league/domain';
import { namespaces } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../ui/QueryView';
import classes from './legal.module.css';

// The browser looks for a fragment's target before React has rendered it.
function scrollToLinkedSection(section: HTMLElement | null): void {
  if (section && location.hash === `#${section.id}`) section.scrollIntoView();
}

export default function LegalPage({ name }: { name: 'privacy' | 'terms' }): ReactNode {
  const { t, i18n } = useTranslation('publicPages');
  const siteQuery = useApiQuery(getSiteEndpoint, {});
  // Read without i18next, so that only this page loads the long texts.
  const texts = namespaces.legal[selectLanguage([i18n.language])];
  return (
    <article className={`container page stack ${classes.article}`}>
      <h1>{t(`${name}.title`)}</h1>
      <p className="muted">{t(`${name}.description`)}</p>
      <div className="card">
        {Object.values(texts[name]).map(({ title, body }) => (
          <section key={title} className="padded">
            <h2>{title}</h2>
            <p>{body}</p>
          </section>
        ))}
        <section id="contact" className="padded" ref={scrollToLinkedSection}>
          <h2>{t('contact')}</h2>
          <QueryView query={siteQuery}>
            {({ contactEmail }) => (
              <p>
                {texts.contact}{' '}
                <a className="link" href={`mailto:${contactEmail}`}>
                  {contactEmail}
                </a>
                .
              </p>
            )}
          </QueryView>
        </section>
      </div>
    </article>
  );
}
