import { defineNamespace } from '../define-namespace';

export const league = defineNamespace({
  en: {
    teamCount_one: '{{count}}\u00A0team',
    teamCount_other: '{{count}}\u00A0teams',
    matches: {
      title: 'Fixtures',
      previousRound: 'Previous round',
      nextRound: 'Next round',
      chooseRound: 'Choose a round',
      currentRound: 'Current',
      bye: 'Bye',
      emptyTitle: 'No fixtures yet',
      emptyMessage: 'Matches appear here as soon as the organizers publish them.',
    },
    standings: {
      columns: 'Table columns',
      view: { summary: 'Summary', full: 'Full', form: 'Form' },
      onlyConfirmed: 'Results count once the organizers confirm them.',
      emptyTitle: 'No teams yet',
      emptyMessage: 'The standings appear here when the organizers add the teams.',
    },
    scorers: {
      goalCount_one: '{{count}} goal',
      goalCount_other: '{{count}} goals',
      emptyTitle: 'No goals yet',
      emptyMessage: 'Scorers appear here after the first confirmed result.',
      seeMatches: 'See the fixtures',
    },
    suspensions: { title: 'Current suspensions', empty: 'Nobody is suspended.' },
  },
  es: {
    teamCount_one: '{{count}}\u00A0equipo',
    teamCount_other: '{{count}}\u00A0equipos',
    matches: {
      title: 'Calendario',
      previousRound: 'Jornada anterior',
      nextRound: 'Jornada siguiente',
      chooseRound: 'Elige una jornada',
      currentRound: 'Actual',
      bye: 'Descansa',
      emptyTitle: 'Aún no hay calendario',
      emptyMessage: 'Los partidos aparecerán aquí en cuanto la organización los publique.',
    },
    standings: {
      columns: 'Columnas de la clasificación',
      view: { summary: 'Resumen', full: 'Completa', form: 'Racha' },
      onlyConfirmed: 'Los resultados cuentan cuando la organización los confirma.',
      emptyTitle: 'Aún no hay equipos',
      emptyMessage: 'La clasificación aparecerá aquí cuando la organización añada los equipos.',
    },
    scorers: {
      goalCount_one: '{{count}} gol',
      goalCount_other: '{{count}} goles',
      emptyTitle: 'Aún no hay goles',
      emptyMessage: 'Los goleadores aparecerán aquí tras el primer resultado confirmado.',
      seeMatches: 'Ver el calendario',
    },
    suspensions: { title: 'Sanciones en vigor', empty: 'No hay nadie sancionado.' },
  },
});
