import { defineNamespace } from '../define-namespace';

export const outbox = defineNamespace({
  en: {
    title: 'Saved on this phone',
    allSent: 'All sent',
    allSentMessage: 'The league has everything you recorded for this match.',
    count: {
      pending_one: '1 saved on this phone',
      pending_other: '{{count}} saved on this phone',
      pending_review_one: '1 in review',
      pending_review_other: '{{count}} in review',
      failed_one: '1 not accepted',
      failed_other: '{{count}} not accepted',
    },
    explanation: {
      pending: 'Sent automatically once there is a signal, and kept if the app closes.',
      pending_review:
        'The match was also changed elsewhere. The organizer has both versions and decides what counts.',
      failed: 'Not counted yet. Retry, or share the match report with the organizer.',
    },
    deleted: 'Deleted: {{event}}',
    sendNow: 'Send now',
    stillUnsent: 'Not sent yet. Everything is safe on this phone.',
    discard: 'Discard',
    discardTitle: 'Discard what wasn’t accepted?',
    discardMessage: 'It is removed from this phone for good.',
    writeFailed: {
      title: 'Not saved',
      message: 'This phone couldn’t store it. Free up some space and try again.',
    },
    signOutWarning_one:
      '1 match entry hasn’t reached the league. It stays on this phone until you sign in here again.',
    signOutWarning_other:
      '{{count}} match entries haven’t reached the league. They stay on this phone until you sign in here again.',
  },
  es: {
    title: 'Guardado en este teléfono',
    allSent: 'Todo enviado',
    allSentMessage: 'La liga tiene todo lo que has anotado en este partido.',
    count: {
      pending_one: '1 en este teléfono',
      pending_other: '{{count}} en este teléfono',
      pending_review_one: '1 en revisión',
      pending_review_other: '{{count}} en revisión',
      failed_one: '1 no aceptado',
      failed_other: '{{count}} no aceptados',
    },
    explanation: {
      pending: 'Se envía solo en cuanto haya cobertura, y no se pierde si la app se cierra.',
      pending_review:
        'El partido también se cambió en otro sitio. La organización tiene las dos versiones y decide qué cuenta.',
      failed: 'Esto aún no cuenta. Reinténtalo o comparte el acta con la organización.',
    },
    deleted: 'Eliminado: {{event}}',
    sendNow: 'Enviar ahora',
    stillUnsent: 'Aún no se ha enviado. Todo sigue guardado en este teléfono.',
    discard: 'Descartar',
    discardTitle: '¿Descartar lo que no se aceptó?',
    discardMessage: 'Se borra de este teléfono para siempre.',
    writeFailed: {
      title: 'No se ha guardado',
      message: 'El teléfono no ha podido guardarlo. Libera espacio y vuelve a intentarlo.',
    },
    signOutWarning_one:
      '1 anotación no ha llegado a la liga. Se queda en este teléfono hasta que vuelvas a iniciar sesión aquí.',
    signOutWarning_other:
      '{{count}} anotaciones no han llegado a la liga. Se quedan en este teléfono hasta que vuelvas a iniciar sesión aquí.',
  },
});
