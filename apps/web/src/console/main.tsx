import '@fontsource-variable/inter/wght.css';
import '@fontsource/barlow-condensed/700.css';
import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './ui/console.css';
import { createI18n, namespaces } from '@league/locales';
import { createRoot } from 'react-dom/client';
import { getInitialLanguage, rememberLanguage } from '../shared/language';
import { ConsoleApp } from './ConsoleApp';
import { createSession } from './session/session';

const translator = createI18n(getInitialLanguage(), namespaces);
document.documentElement.lang = translator.language;
translator.on('languageChanged', rememberLanguage);

createRoot(document.getElementById('root') as HTMLElement).render(
  <ConsoleApp session={createSession(location.origin)} translator={translator} />,
);
