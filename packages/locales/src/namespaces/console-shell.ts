import { defineNamespace } from '../define-namespace';

export const consoleShell = defineNamespace({
  en: {
    pages: {
      overview: 'Overview',
      matches: 'Fixtures',
      results: 'Results',
      standings: 'Standings',
      playoffs: 'Playoffs',
      teams: 'Teams',
      referees: 'Referees',
      discipline: 'Discipline',
      finances: 'Finances',
      community: 'Community',
      rules: 'Rules',
      settings: 'Settings',
    },
    colorScheme: { auto: 'System theme', light: 'Light', dark: 'Dark' },
    menu: 'Menu',
    account: 'Account',
    allLeagues: 'Your leagues',
    actionsFor: 'Actions for {{name}}',
    notFound: 'This page was deleted, or it belongs to a league that you don’t organize.',
    signInTitle: 'Run your league',
    signInMessage:
      'Fixtures, results, suspensions and money in one place. Sign in with a code by email.',
  },
  es: {
    pages: {
      overview: 'Resumen',
      matches: 'Calendario',
      results: 'Resultados',
      standings: 'Clasificación',
      playoffs: 'Eliminatorias',
      teams: 'Equipos',
      referees: 'Árbitros',
      discipline: 'Sanciones',
      finances: 'Cuentas',
      community: 'Comunidad',
      rules: 'Reglas',
      settings: 'Ajustes',
    },
    colorScheme: { auto: 'Tema del sistema', light: 'Claro', dark: 'Oscuro' },
    menu: 'Menú',
    account: 'Cuenta',
    allLeagues: 'Tus ligas',
    actionsFor: 'Acciones para {{name}}',
    notFound: 'Esta página se ha eliminado o pertenece a una liga que no organizas.',
    signInTitle: 'Organiza tu liga',
    signInMessage:
      'Calendario, resultados, sanciones y cuentas en un solo sitio. Entra con un código por correo.',
  },
});
