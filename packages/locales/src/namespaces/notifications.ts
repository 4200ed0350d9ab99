import { defineNamespace } from '../define-namespace';

export const notifications = defineNamespace({
  en: {
    title: 'Notifications',
    titleWithUnread: 'Notifications, {{unread}} unread',
    unread: 'Unread',
    signedOut: 'Sign in for alerts',
    empty: {
      title: 'No notifications yet',
      message: 'Kick-offs, goals and results of the teams that you follow will appear here.',
      action: 'Find a league',
    },
    settings: 'Notification settings',
    settingsHint: 'Choose what you hear about',
    followedTeams: 'Teams you follow',
    personal: 'For you',
    category: {
      kickoff: { title: 'Kick-off reminder', hint: '1 hour before the match' },
      goals: { title: 'Goals', hint: 'As they go in' },
      results: { title: 'Final result', hint: 'And any correction' },
      schedule: { title: 'Fixture changes', hint: 'Moved, postponed or cancelled' },
      roster: {
        title: 'Your card and squad',
        hint: 'Your suspensions and, for captains, claimed cards',
      },
      referee: { title: 'Refereeing', hint: 'New matches, reminders and reopened reports' },
      organizer: { title: 'Organizing', hint: 'Match reports, conflicts and reported posts' },
    },
    requestable: {
      title: 'Get alerts on this phone',
      message: 'Hear about goals and changes with the app closed.',
      action: 'Turn on',
    },
    denied: {
      title: 'Alerts are off on this phone',
      message: 'You’ll still see them in the app.',
      action: 'Settings',
    },
    offer: {
      referee: 'Know at once when you get a match or a kick-off moves.',
      organizer: 'Know at once when a report or a conflict needs you.',
      dismiss: 'Not now',
    },
  },
  es: {
    title: 'Notificaciones',
    titleWithUnread: 'Notificaciones, {{unread}} sin leer',
    unread: 'Sin leer',
    signedOut: 'Inicia sesión para recibir avisos',
    empty: {
      title: 'Aún no hay notificaciones',
      message: 'Aquí verás los partidos, goles y resultados de los equipos que sigues.',
      action: 'Buscar una liga',
    },
    settings: 'Ajustes de avisos',
    settingsHint: 'Elige de qué te avisamos',
    followedTeams: 'Equipos que sigues',
    personal: 'Para ti',
    category: {
      kickoff: { title: 'Recordatorio', hint: '1 hora antes del partido' },
      goals: { title: 'Goles', hint: 'En cuanto entran' },
      results: { title: 'Resultado final', hint: 'Y cualquier corrección' },
      schedule: {
        title: 'Cambios de calendario',
        hint: 'Partidos reprogramados, aplazados o cancelados',
      },
      roster: {
        title: 'Tu ficha y tu plantilla',
        hint: 'Tus sanciones y, si eres capitán, las fichas reclamadas',
      },
      referee: { title: 'Arbitraje', hint: 'Nuevos partidos, recordatorios y actas reabiertas' },
      organizer: { title: 'Organización', hint: 'Actas, conflictos y publicaciones denunciadas' },
    },
    requestable: {
      title: 'Recibe avisos en este teléfono',
      message: 'Entérate de goles y cambios sin abrir la app.',
      action: 'Activar',
    },
    denied: {
      title: 'Avisos desactivados en este teléfono',
      message: 'Los seguirás viendo en la app.',
      action: 'Ajustes',
    },
    offer: {
      referee: 'Entérate al momento si te asignan un partido o cambia un horario.',
      organizer: 'Entérate al momento si tienes un acta o un conflicto por revisar.',
      dismiss: 'Ahora no',
    },
  },
});
