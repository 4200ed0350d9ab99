import { defineNamespace } from '../define-namespace';

export const publicPages = defineNamespace({
  en: {
    start: {
      title: 'Your league, live',
      description:
        'Live scores, standings and top scorers for amateur football, straight from the referee’s phone.',
      searchPlaceholder: 'Find a league by name or city',
      organizerTitle: 'Run a league?',
      organizerMessage: 'Teams, fixtures, referees, results and fees, all in one console.',
      openConsole: 'Open the console',
      playerTitle: 'Play or referee?',
      playerMessage:
        'The Matchday app has your player card and goal alerts, and records matches without signal.',
    },
    privacy: {
      title: 'Privacy',
      description: 'What Matchday stores, who sees it and how to delete it.',
    },
    deleteAccount: {
      title: 'Delete account',
      description: 'Delete your Matchday account and personal data, with or without the app.',
    },
    terms: { title: 'Terms', description: 'The rules for using Matchday and posting in a league.' },
    invite: {
      title: 'Join {{team}}',
      description: 'You’re invited to play in {{league}}.',
      codeMessage: 'No app yet? Install Matchday, tap Join and enter this code.',
      copyCode: 'Copy code',
      copied: 'Copied',
    },
    leagueDescription: 'Fixtures, live scores, standings and top scorers · {{city}} · {{season}}',
    teamDescription: 'Fixtures, results and squad · {{league}}',
    appOffer: {
      title: 'Follow your team in the app',
      message: 'Get an alert for every goal, result and change of date.',
    },
    openInApp: 'Open in the app',
    findLeague: 'Find a league',
    forOrganizers: 'For organizers',
    contact: 'Contact',
    otherLanguage: 'Español',
    showMore: 'Show more',
    unknownPage: 'There is no page at this address.',
  },
  es: {
    start: {
      title: 'Tu liga, en directo',
      description:
        'Resultados en directo, clasificación y goleadores del fútbol aficionado, desde el teléfono del árbitro.',
      searchPlaceholder: 'Busca tu liga o ciudad',
      organizerTitle: '¿Organizas una liga?',
      organizerMessage: 'Equipos, calendario, árbitros, resultados y cuotas en una sola consola.',
      openConsole: 'Abrir la consola',
      playerTitle: '¿Juegas o arbitras?',
      playerMessage:
        'La app Matchday tiene tu ficha y avisos de gol, y anota los partidos sin cobertura.',
    },
    privacy: {
      title: 'Privacidad',
      description: 'Qué guarda Matchday, quién lo ve y cómo borrarlo.',
    },
    deleteAccount: {
      title: 'Eliminar cuenta',
      description: 'Elimina tu cuenta de Matchday y tus datos personales, con o sin la app.',
    },
    terms: {
      title: 'Condiciones',
      description: 'Las normas para usar Matchday y publicar en una liga.',
    },
    invite: {
      title: 'Únete a {{team}}',
      description: 'Te invitan a jugar en {{league}}.',
      codeMessage: '¿Aún no tienes la app? Instala Matchday, toca Unirme y escribe este código.',
      copyCode: 'Copiar código',
      copied: 'Copiado',
    },
    leagueDescription: 'Calendario, directos, clasificación y goleadores · {{city}} · {{season}}',
    teamDescription: 'Calendario, resultados y plantilla · {{league}}',
    appOffer: {
      title: 'Sigue a tu equipo en la app',
      message: 'Recibe un aviso con cada gol, resultado y cambio de fecha.',
    },
    openInApp: 'Abrir en la app',
    findLeague: 'Buscar una liga',
    forOrganizers: 'Para organizadores',
    contact: 'Contacto',
    otherLanguage: 'English',
    showMore: 'Ver más',
    unknownPage: 'No hay ninguna página en esta dirección.',
  },
});
