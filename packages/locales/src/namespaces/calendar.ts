import { defineNamespace } from '../define-namespace';

export const calendar = defineNamespace({
  en: {
    add: 'Add to calendar',
    refereeFeedName: 'Matches I referee',
    teamIntro: 'Every {{name}} match appears in your calendar, and moves when the league moves it.',
    refereeIntro:
      'Every match you referee appears in your calendar, and moves when the league moves it.',
    destination: {
      webcal: 'Apple Calendar',
      google: 'Google Calendar',
      clipboard: 'Copy link for another calendar',
    },
    copied: 'Calendar link copied',
    openFailed: 'That calendar didn’t open. Copy the link instead.',
    secretNote: 'This link is yours alone. Anyone who has it can see these matches.',
    revoke: 'Revoke link',
    revokeTitle: 'Revoke this calendar link?',
    revokeMessage: 'Calendars that use it stop updating. You can add a new link afterwards.',
    revoked: 'Calendar link revoked',
  },
  es: {
    add: 'Añadir al calendario',
    refereeFeedName: 'Partidos que arbitro',
    teamIntro:
      'Todos los partidos de {{name}} aparecen en tu calendario y se mueven si la liga los cambia.',
    refereeIntro:
      'Todos los partidos que arbitras aparecen en tu calendario y se mueven si la liga los cambia.',
    destination: {
      webcal: 'Calendario de Apple',
      google: 'Google Calendar',
      clipboard: 'Copiar el enlace',
    },
    copied: 'Enlace del calendario copiado',
    openFailed: 'No se ha podido abrir ese calendario. Copia el enlace.',
    secretNote: 'Este enlace es solo tuyo. Quien lo tenga puede ver estos partidos.',
    revoke: 'Anular enlace',
    revokeTitle: '¿Anular este enlace de calendario?',
    revokeMessage: 'Los calendarios que lo usan dejarán de actualizarse. Luego puedes crear otro.',
    revoked: 'Enlace del calendario anulado',
  },
});
