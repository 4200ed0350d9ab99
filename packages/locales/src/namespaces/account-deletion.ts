import { defineNamespace } from '../define-namespace';

export const accountDeletion = defineNamespace({
  en: {
    title: 'Request data deletion',
    introduction:
      'This deletes the account {{email}} straight away and signs it out everywhere. It can’t be undone.',
    deletedTitle: 'What is deleted',
    deleted: {
      account: 'Your account, email address and name',
      player: 'Your photo and your place in any squad',
      community: 'Your posts, comments and their photos',
      follows: 'What you follow, and your notifications',
    },
    keptTitle: 'What stays',
    kept: 'Results and standings. Your goals and cards show only a number, such as “Player #9”.',
    submit: 'Delete my data',
    confirmTitle: 'Delete your data for good?',
    confirmMessage: 'This can’t be undone.',
    unsentWarning_one: '{{count}} match entry on this phone hasn’t been sent and will be lost.',
    unsentWarning_other:
      '{{count}} match entries on this phone haven’t been sent and will be lost.',
    openConsole: 'Open the web console',
    doneTitle: 'Your account is deleted',
    doneMessage: 'You’re signed out everywhere, and your data is being removed now.',
    inApp:
      'We’ll email you a code to confirm that it’s you. You can also do this in the app, under Settings.',
    startAgain: 'Start again',
  },
  es: {
    title: 'Solicitar el borrado de datos',
    introduction:
      'La cuenta {{email}} se elimina al momento y se cierran todas sus sesiones. No se puede deshacer.',
    deletedTitle: 'Qué se borra',
    deleted: {
      account: 'Tu cuenta, tu correo y tu nombre',
      player: 'Tu foto y tu puesto en cualquier plantilla',
      community: 'Tus publicaciones, comentarios y sus fotos',
      follows: 'Lo que sigues y tus notificaciones',
    },
    keptTitle: 'Qué se conserva',
    kept: 'Resultados y clasificaciones. Tus goles y tarjetas muestran solo un dorsal, sin tu nombre.',
    submit: 'Borrar mis datos',
    confirmTitle: '¿Borrar tus datos para siempre?',
    confirmMessage: 'No se puede deshacer.',
    unsentWarning_one: 'Se perderá {{count}} anotación de partido que este teléfono no ha enviado.',
    unsentWarning_other:
      'Se perderán {{count}} anotaciones de partido que este teléfono no ha enviado.',
    openConsole: 'Abrir la consola web',
    doneTitle: 'Tu cuenta se ha eliminado',
    doneMessage: 'Hemos cerrado todas tus sesiones y estamos borrando tus datos.',
    inApp:
      'Te enviaremos un código para confirmar que eres tú. También puedes hacerlo en la app, en Ajustes.',
    startAgain: 'Empezar de nuevo',
  },
});
