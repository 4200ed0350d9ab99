import { defineNamespace } from '../define-namespace';

/** The organizer's review of one match, on the phone and in the console. */
export const review = defineNamespace({
  en: {
    title: 'Match report',
    submittedAt: 'Report sent {{time}}',
    reopened: 'Reopened for the referee',
    flags: 'Check before you confirm',
    notes: 'Referee’s notes',
    events: 'Goals, cards and substitutions',
    noEvents: 'Nothing has been recorded for this match.',
    present: 'Who played',
    nobodyPresent: 'Nobody was ticked',
    actions: 'Change this match',
    assign: {
      action: 'Assign',
      title: 'Who wore number {{shirtNumber}}?',
      message: 'The number’s goals and cards in this match go to the {{team}} player you choose.',
      empty: '{{team}} has no players yet. Add the player to the squad first.',
      done: 'Number {{shirtNumber}} assigned',
    },
    conflict: {
      message:
        'The referee’s phone and the league’s record disagree. Pick a version, or tick what counts.',
      versions: 'Versions',
      version: { current: 'League’s record', referee: 'Referee’s phone' },
      exclusive: { current: 'Only in the league’s record', referee: 'Only on the referee’s phone' },
      noEvents: 'No goals or cards',
      items: 'What counts',
      report: 'Referee’s report',
      result: 'Ends as: {{result}}',
    },
  },
  es: {
    title: 'Acta',
    submittedAt: 'Acta enviada: {{time}}',
    reopened: 'Reabierta para el árbitro',
    flags: 'Revisa antes de confirmar',
    notes: 'Observaciones del árbitro',
    events: 'Goles, tarjetas y cambios',
    noEvents: 'No hay nada anotado en este partido.',
    present: 'Quién jugó',
    nobodyPresent: 'No se marcó a nadie',
    actions: 'Modificar el partido',
    assign: {
      action: 'Asignar',
      title: '¿Quién llevaba el {{shirtNumber}}?',
      message:
        'Los goles y tarjetas de ese dorsal en este partido pasan al jugador de {{team}} que elijas.',
      empty: '{{team}} aún no tiene jugadores. Añade antes al jugador a la plantilla.',
      done: 'Dorsal {{shirtNumber}} asignado',
    },
    conflict: {
      message:
        'El teléfono del árbitro y el registro de la liga no coinciden. Elige una versión o marca lo que cuenta.',
      versions: 'Versiones',
      version: { current: 'Registro de la liga', referee: 'Teléfono del árbitro' },
      exclusive: {
        current: 'Solo en el registro de la liga',
        referee: 'Solo en el teléfono del árbitro',
      },
      noEvents: 'Sin goles ni tarjetas',
      items: 'Qué cuenta',
      report: 'Acta del árbitro',
      result: 'Queda así: {{result}}',
    },
  },
});
