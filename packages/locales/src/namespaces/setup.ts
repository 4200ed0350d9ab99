import { defineNamespace } from '../define-namespace';

export const setup = defineNamespace({
  en: {
    title: 'Set up your league',
    pendingCount_one: '1 step to go',
    pendingCount_other: '{{count}} steps to go',
    resume: 'Resume set-up',
    skip: 'Skip this step',
    finishLater: 'Finish later',
    finish: 'Open your league',
    league: {
      name: 'League',
      title: 'Create your league',
      hint: 'Five short steps to a published season. You can change your answers later.',
      create: 'Create league',
    },
    teams: {
      name: 'Teams',
      title: 'Add the teams',
      hint: 'Paste their names. Each one gets a kit and a crest.',
      importHint: 'Already have fixtures, results or squads in a file? Its teams come with it.',
      import: 'Import a spreadsheet',
    },
    referees: {
      name: 'Referees',
      title: 'Add the referees',
      hint: 'They sign in to the app with their email and find their matches there.',
    },
    schedule: {
      name: 'Fixtures',
      title: 'Publish the fixtures',
      hint: 'Choose the pitches and kick-off times, and every round is drawn for you.',
    },
    captains: {
      name: 'Captains',
      title: 'Invite the captains',
      hint: 'Captains fill in their own squads from the app.',
      linksTitle: 'One link for each team',
      getLinks: 'Get invite links',
      noTeams: 'Each team gets its own invite, so add the teams first.',
    },
  },
  es: {
    title: 'Prepara tu liga',
    pendingCount_one: 'Queda 1 paso',
    pendingCount_other: 'Quedan {{count}} pasos',
    resume: 'Seguir preparando',
    skip: 'Saltar paso',
    finishLater: 'Terminar luego',
    finish: 'Abrir tu liga',
    league: {
      name: 'Liga',
      title: 'Crea tu liga',
      hint: 'Publica la temporada en cinco pasos. Podrás cambiar tus respuestas más adelante.',
      create: 'Crear liga',
    },
    teams: {
      name: 'Equipos',
      title: 'Añade los equipos',
      hint: 'Pega sus nombres. Cada uno recibe una equipación y un escudo.',
      importHint:
        '¿Ya tienes el calendario, los resultados o las plantillas en un archivo? Sus equipos se añaden solos.',
      import: 'Importar una hoja de cálculo',
    },
    referees: {
      name: 'Árbitros',
      title: 'Añade los árbitros',
      hint: 'Entran en la app con su correo y allí encuentran sus partidos.',
    },
    schedule: {
      name: 'Calendario',
      title: 'Publica el calendario',
      hint: 'Elige los campos y los horarios, y las jornadas se generan solas.',
    },
    captains: {
      name: 'Capitanes',
      title: 'Invita a los capitanes',
      hint: 'Cada capitán completa su plantilla desde la app.',
      linksTitle: 'Un enlace para cada equipo',
      getLinks: 'Obtener los enlaces',
      noTeams: 'Cada equipo tiene su propia invitación, así que añade antes los equipos.',
    },
  },
});
