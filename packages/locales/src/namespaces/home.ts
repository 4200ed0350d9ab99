import { defineNamespace } from '../define-namespace';

export const home = defineNamespace({
  en: {
    emptyTitle: 'Follow a league or use an invite',
    emptyMessage: 'Your live scores, next match and latest results will appear here.',
    signedOutMessage: 'Sign in to keep your live scores, next match and latest results here.',
    join: 'Join',
    roleLink: {
      referee: {
        title: 'Matches you referee',
        hint: 'Open one to record it',
        next: 'Next: {{kickoff}}',
      },
      organizer: { title: 'This round in your league', hint: 'Follow and confirm the results' },
    },
    alsoLive: 'Also live',
    nextMatch_one: 'Next match',
    nextMatch_other: 'Next matches',
    noNextMatch: 'Nothing scheduled yet',
    noNextMatchHint: 'It appears here when the organizers publish it.',
    latestResults: 'Latest results',
    ownCard_one: 'Your card',
    ownCard_other: 'Your cards',
    eventCount: {
      goal: 'Goals: {{total}}',
      yellow: 'Yellow cards: {{total}}',
      red: 'Red cards: {{total}}',
    },
    findMore: 'Find more',
  },
  es: {
    emptyTitle: 'Sigue una liga o usa una invitación',
    emptyMessage: 'Aquí verás tus partidos en directo, el próximo y los últimos resultados.',
    signedOutMessage:
      'Inicia sesión para ver aquí tus partidos en directo, el próximo y los últimos resultados.',
    join: 'Unirme',
    roleLink: {
      referee: {
        title: 'Partidos que arbitras',
        hint: 'Abre uno para anotarlo',
        next: 'Próximo: {{kickoff}}',
      },
      organizer: { title: 'La jornada de tu liga', hint: 'Sigue y confirma los resultados' },
    },
    alsoLive: 'También en juego',
    nextMatch_one: 'Próximo partido',
    nextMatch_other: 'Próximos partidos',
    noNextMatch: 'Aún no hay nada programado',
    noNextMatchHint: 'Aparecerá aquí cuando lo publique la organización.',
    latestResults: 'Últimos resultados',
    ownCard_one: 'Tu ficha',
    ownCard_other: 'Tus fichas',
    eventCount: {
      goal: 'Goles: {{total}}',
      yellow: 'Amarillas: {{total}}',
      red: 'Rojas: {{total}}',
    },
    findMore: 'Buscar más',
  },
});
