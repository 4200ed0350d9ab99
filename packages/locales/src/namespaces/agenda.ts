import { defineNamespace } from '../define-namespace';

export const agenda = defineNamespace({
  en: {
    matches: 'Matches',
    upcoming: 'Upcoming',
    past: 'Past',
    inPlay: 'In play',
    needsYou: 'Needs you',
    openMatch: 'Open match',
    resumeMatch: 'Back to the match',
    readyOffline: 'Ready offline',
    task: { reopened: 'Reopened', missing_report: 'Report due' },
    empty: {
      title: 'No matches ahead',
      message: 'Matches that organizers assign to you appear here, from all your leagues.',
      action: 'Check again',
    },
    emptyPast: {
      title: 'No past matches',
      message: 'A match moves here once you have sent its report.',
    },
  },
  es: {
    matches: 'Partidos',
    upcoming: 'Próximos',
    past: 'Anteriores',
    inPlay: 'En juego',
    needsYou: 'Pendiente de ti',
    openMatch: 'Abrir partido',
    resumeMatch: 'Volver al partido',
    readyOffline: 'Listo sin conexión',
    task: { reopened: 'Reabierta', missing_report: 'Falta el acta' },
    empty: {
      title: 'No tienes próximos partidos',
      message: 'Aquí aparecen los partidos que te asignen, de todas tus ligas.',
      action: 'Volver a comprobar',
    },
    emptyPast: {
      title: 'No hay partidos anteriores',
      message: 'Un partido pasa aquí cuando envías su acta.',
    },
  },
});
