import { Languages } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import logoUrl from '../../shared/logo.svg';
import { getColorVariables } from '../../shared/theme-variables';
import { AppOffer, getAppLink } from './AppLinks';
import classes from './ui.module.css';

const PATH_WITH_APP_SCREEN = /^\/(leagues|matches|teams)\//;

function createColorRule(scheme: 'light' | 'dark'): string {
  const declarations = Object.entries(getColorVariables(scheme)).map((entry) => entry.join(':'));
  return `@media (prefers-color-scheme: ${scheme}) { :root { ${declarations.join(';')} } }`;
}

export function SiteLayout({ children }: { children: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation(['publicPages', 'common']);
  const hasAppScreen = PATH_WITH_APP_SCREEN.test(location.pathname);
  const otherLanguage = i18n.language === 'es' ? 'en' : 'es';
  return (
    <>
      <style>{createColorRule('light') + createColorRule('dark')}</style>
      <header className={classes.header}>
        <nav className="container" aria-label={t('common:appName')}>
          <a href="/" className={`numeral ${classes.brand}`}>
            <img src={logoUrl} alt="" width={28} height={28} />
            {t('common:appName')}
          </a>
          {hasAppScreen && (
            <a href={getAppLink()} className={`link ${classes.appLink}`}>
              {t('openInApp')}
            </a>
          )}
          <a href="/console" className="link">
            {t('forOrganizers')}
          </a>
        </nav>
      </header>
      <main>
        {children}
        {hasAppScreen && <AppOffer />}
      </main>
      <footer className={classes.footer}>
        <nav className="container" aria-label={t('common:more')}>
          <a href="/privacy">{t('privacy.title')}</a>
          <a href="/terms">{t('terms.title')}</a>
          <a href="/delete-account">{t('deleteAccount.title')}</a>
          <a href="/privacy#contact">{t('contact')}</a>
          <button lang={otherLanguage} onClick={() => void i18n.changeLanguage(otherLanguage)}>
            <Languages aria-hidden size={16} />
            {t('otherLanguage')}
          </button>
        </nav>
      </footer>
    </>
  );
}
