import { defineNamespace } from '../define-namespace';

export const matchReport = defineNamespace({
  en: {
    title: 'Match report',
    share: 'Share as text',
    flags: 'Flagged for the organizer',
    editEvents: 'Edit events',
    openMatchPage: 'See the match as fans do',
    notes: 'Notes',
    notesPlaceholder: 'Reasons for red cards, injuries, incidents…',
    notesHint: 'Kept on this phone as you type. Fans and players don’t see them.',
    outcomeRequired: 'Choose what happened',
    submit: 'Submit report',
    submitTitle: 'Submit the report?',
    submitMessage: '{{result}}\nAfter this, only the organizer can reopen it.',
    reopened: 'The organizer reopened this report',
    queued: {
      title: 'Report saved on this phone',
      message: 'It is sent automatically once there is a signal.',
    },
    reported: {
      title: 'Report sent',
      message: 'The result counts once the organizer confirms it.',
    },
    confirmed: { title: 'Confirmed by the organizer', message: 'The result is final.' },
  },
  es: {
    title: 'Acta',
    share: 'Compartir como texto',
    flags: 'Avisos para la organización',
    editEvents: 'Editar acciones',
    openMatchPage: 'Ver el partido como la afición',
    notes: 'Observaciones',
    notesPlaceholder: 'Motivos de expulsión, lesiones, incidencias…',
    notesHint: 'Se guardan en este teléfono al escribir. Ni afición ni jugadores las ven.',
    outcomeRequired: 'Elige qué ha pasado',
    submit: 'Enviar acta',
    submitTitle: '¿Enviar el acta?',
    submitMessage: '{{result}}\nDespués, solo la organización puede reabrirla.',
    reopened: 'La organización ha reabierto el acta',
    queued: {
      title: 'Acta guardada en este teléfono',
      message: 'Se envía sola en cuanto haya cobertura.',
    },
    reported: {
      title: 'Acta enviada',
      message: 'El resultado cuenta cuando la organización lo confirme.',
    },
    confirmed: { title: 'Confirmada por la organización', message: 'El resultado es definitivo.' },
  },
});
