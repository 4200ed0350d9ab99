import { defineNamespace } from '../define-namespace';

export const reportFlags = defineNamespace({
  en: {
    unknown_number: 'Number {{shirtNumber}} isn’t in the {{team}} squad',
    suspended_player: '{{player}} (#{{shirtNumber}}, {{team}}) took part while suspended',
    ineligible_player:
      '{{player}} (#{{shirtNumber}}, {{team}}) hasn’t played enough matches for the playoffs',
  },
  es: {
    unknown_number: 'El dorsal {{shirtNumber}} no está en la plantilla de {{team}}',
    suspended_player: '{{player}} (#{{shirtNumber}}, {{team}}) participó con una sanción pendiente',
    ineligible_player:
      '{{player}} (#{{shirtNumber}}, {{team}}) no tiene los partidos mínimos para las eliminatorias',
  },
});
