import { defineNamespace } from '../define-namespace';

export const leagueSettings = defineNamespace({
  en: {
    details: 'League',
    detailsHint: 'Fans find a public league by its name or city.',
    saved: 'Changes saved',
    organizers: {
      title: 'Organizers',
      hint: 'Each one can change everything, and delete the league.',
      you: 'you',
      add: 'Add organizer',
      addMessage: 'We’ll email them a link to the console, where they sign in with this address.',
      email: 'Email',
      invalidEmail: 'Check this email address',
      remove: 'Remove',
      removeTitle: 'Remove {{name}}?',
      removeMessage: 'They can no longer manage this league. Their changes stay in the audit log.',
      leave: 'Leave',
      leaveTitle: 'Stop organizing this league?',
      leaveMessage: 'You can’t manage it again unless another organizer adds you.',
    },
    deletion: {
      title: 'Delete league',
      hint: 'This can’t be undone. Export what you want to keep first.',
      message:
        '{{name}} ({{season}}) is deleted for everyone, with its teams, players, photos, results, posts and finances. Anything that referees haven’t sent yet is refused.',
      nameLabel: 'Type “{{name}}” to confirm',
      confirm: 'Delete for good',
      done: '{{name}} was deleted',
    },
  },
  es: {
    details: 'Liga',
    detailsHint: 'La afición encuentra una liga pública por su nombre o su ciudad.',
    saved: 'Cambios guardados',
    organizers: {
      title: 'Organizadores',
      hint: 'Cada uno puede cambiarlo todo y eliminar la liga.',
      you: 'tú',
      add: 'Añadir organizador',
      addMessage: 'Le enviaremos un enlace a la consola, donde entrará con este correo.',
      email: 'Correo electrónico',
      invalidEmail: 'Revisa esta dirección de correo',
      remove: 'Quitar',
      removeTitle: '¿Quitar a {{name}}?',
      removeMessage: 'Ya no podrá gestionar esta liga. Sus cambios siguen en el historial.',
      leave: 'Salir',
      leaveTitle: '¿Dejar de organizar esta liga?',
      leaveMessage: 'No podrás volver a gestionarla salvo que otro organizador te añada.',
    },
    deletion: {
      title: 'Eliminar liga',
      hint: 'No se puede deshacer. Exporta antes lo que quieras conservar.',
      message:
        '{{name}} ({{season}}) se elimina para todos, con sus equipos, jugadores, fotos, resultados, publicaciones y cuentas. Lo que los árbitros no hayan enviado aún se rechazará.',
      nameLabel: 'Escribe «{{name}}» para confirmar',
      confirm: 'Eliminar para siempre',
      done: 'Se ha eliminado {{name}}',
    },
  },
});
