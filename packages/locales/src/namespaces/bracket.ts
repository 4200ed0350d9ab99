import { defineNamespace } from '../define-namespace';

/** The knockout bracket, on the phone, in the console and on the public league page. */
export const bracket = defineNamespace({
  en: {
    title: 'Bracket',
    champion: '{{season}} champions',
    qualifying: 'Playoffs',
    pendingTeam: 'To be decided',
    bye: 'Bye',
    seed: 'Seed {{seed}}',
    reseeded: '{{name}} · reseeded',
    firstLeg: '1st leg',
    secondLeg: '2nd leg',
    unconfirmed: 'Unconfirmed',
    decision: {
      aggregate: '{{winner}}–{{loser}} on aggregate',
      higherSeed: 'Level, so the higher seed wins',
      withdrawal: '{{team}} withdrew',
    },
    previousSeason: 'Previous season: {{season}}',
    nextSeason: 'Next season: {{season}}',
  },
  es: {
    title: 'Cuadro',
    champion: 'Campeón {{season}}',
    qualifying: 'Eliminatorias',
    pendingTeam: 'Por decidir',
    bye: 'Exento',
    seed: 'Cabeza de serie {{seed}}',
    reseeded: '{{name}} · nuevos cruces',
    firstLeg: 'Ida',
    secondLeg: 'Vuelta',
    unconfirmed: 'Sin confirmar',
    decision: {
      aggregate: '{{winner}}–{{loser}} en el global',
      higherSeed: 'Empate: gana el mejor clasificado',
      withdrawal: '{{team}} se retiró',
    },
    previousSeason: 'Temporada anterior: {{season}}',
    nextSeason: 'Temporada siguiente: {{season}}',
  },
});
