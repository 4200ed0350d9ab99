import { defineNamespace } from '../define-namespace';

/** The sections of the privacy and terms pages, in page order. */
export const legal = defineNamespace({
  en: {
    contact: 'For questions, complaints or requests about your data, write to',
    privacy: {
      data: {
        title: 'What we store',
        body: 'Your email address, name and language; the leagues and teams you follow; your posts and comments; and a token for your phone if you allow notifications. If you play: your number, photo, goals, cards and suspensions. If you referee: your match reports and pay. A captain or organizer may add your name and photo before you have an account.',
      },
      purpose: {
        title: 'What it is for',
        body: 'To sign you in, run your league and tell you about its matches. We don’t sell your data or show advertising. Sign-in codes travel through our email provider, and notifications through Apple or Google.',
      },
      visibility: {
        title: 'Who can see it',
        body: 'Anyone can see the matches, squads and player cards of a public league. Only its players, referees and organizers can see a private one. Posts never appear on these public pages. Your email address is shown only to the organizers of a league that you referee or organize.',
      },
      phone: {
        title: 'Microphone and photos',
        body: 'Voice entry is recognised on the phone, and the audio never leaves it. We remove location and other hidden details from the pictures you upload.',
      },
      usage: {
        title: 'Usage data and cookies',
        body: 'The app may send counts and crash reports to PostHog, without names or email addresses. You can turn that off in Settings. These pages set no cookies. The organizers’ console sets one, to keep you signed in.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'Choose “Request data deletion” in the app’s Settings. Your account, email address, photo, posts and comments are removed within 30 days, usually at once. Results stay, with “Player #9” in place of your name. You can also write to us for a copy of your data, or to have it corrected or removed, even if you have no account.',
      },
    },
    terms: {
      account: {
        title: 'Your account',
        body: 'Use your own email address and name, and claim only your own player card. You are responsible for what is done from your account. If you are too young to accept these terms where you live, a parent or guardian must accept them for you.',
      },
      content: {
        title: 'What you post',
        body: 'Your text and pictures remain yours, and you allow us to store them and show them in your league. Add another person’s name or photo only with their permission.',
      },
      conduct: {
        title: 'No abuse',
        body: 'There is no tolerance for harassment, hate, threats, sexual content, spam or anything illegal. You can report a post or comment and block its author. Organizers can hide any post, and we may remove content and close accounts that break these rules.',
      },
      leagues: {
        title: 'Leagues and results',
        body: 'Each league is run by its organizers, who decide its rules, results, suspensions and fees. Live scores are provisional until they confirm them. Matchday keeps a record of fees and payments, and moves no money.',
      },
      service: {
        title: 'The service',
        body: 'We work to keep Matchday available and correct, but can’t promise that it always will be. We may change the service and these terms. You can stop using it and delete your account at any time. Nothing here limits your rights under the law.',
      },
    },
  },
  es: {
    contact: 'Para dudas, quejas o peticiones sobre tus datos, escribe a',
    privacy: {
      data: {
        title: 'Qué guardamos',
        body: 'Tu correo, tu nombre y tu idioma; las ligas y los equipos que sigues; tus publicaciones y comentarios; y un identificador de tu teléfono si permites las notificaciones. Si juegas: tu dorsal, foto, goles, tarjetas y sanciones. Si arbitras: tus actas y tus pagos. Un capitán o la organización pueden añadir tu nombre y tu foto antes de que tengas cuenta.',
      },
      purpose: {
        title: 'Para qué lo usamos',
        body: 'Para que inicies sesión, para llevar tu liga y para avisarte de sus partidos. No vendemos tus datos ni mostramos publicidad. Los códigos de acceso pasan por nuestro proveedor de correo, y las notificaciones, por Apple o Google.',
      },
      visibility: {
        title: 'Quién puede verlo',
        body: 'Cualquiera puede ver los partidos, las plantillas y las fichas de una liga pública. Una liga privada solo la ven sus jugadores, sus árbitros y su organización. Las publicaciones nunca aparecen en estas páginas públicas. Tu correo solo lo ve la organización de las ligas que arbitras u organizas.',
      },
      phone: {
        title: 'Micrófono y fotos',
        body: 'La voz se reconoce en el teléfono y el audio nunca sale de él. Quitamos la ubicación y otros datos ocultos de las imágenes que subes.',
      },
      usage: {
        title: 'Datos de uso y cookies',
        body: 'La app puede enviar recuentos e informes de fallos a PostHog, sin nombres ni correos. Puedes desactivarlo en Ajustes. Estas páginas no usan cookies. La consola de la organización usa una para mantener la sesión.',
      },
      deletion: {
        title: 'Borrar tus datos',
        body: 'Pide el borrado de tus datos en los Ajustes de la app. Tu cuenta, correo, foto, publicaciones y comentarios se eliminan en un máximo de 30 días, normalmente al momento. Los resultados se conservan, con «Jugador #9» en lugar de tu nombre. También puedes escribirnos para pedir una copia de tus datos, corregirlos o eliminarlos, aunque no tengas cuenta.',
      },
    },
    terms: {
      account: {
        title: 'Tu cuenta',
        body: 'Usa tu propio correo y tu nombre, y reclama solo tu ficha. Eres responsable de lo que se haga desde tu cuenta. Si no tienes edad para aceptar estas condiciones donde vives, debe aceptarlas tu madre, tu padre o tu tutor.',
      },
      content: {
        title: 'Lo que publicas',
        body: 'Tus textos e imágenes siguen siendo tuyos, y nos permites guardarlos y mostrarlos en tu liga. Añade el nombre o la foto de otra persona solo con su permiso.',
      },
      conduct: {
        title: 'Sin abusos',
        body: 'No se toleran el acoso, el odio, las amenazas, el contenido sexual, el spam ni nada ilegal. Puedes denunciar una publicación o un comentario y bloquear a su autor. La organización puede ocultar cualquier publicación, y nosotros podemos retirar contenido y cerrar las cuentas que incumplan estas normas.',
      },
      leagues: {
        title: 'Ligas y resultados',
        body: 'Cada liga la lleva su organización, que decide sus reglas, resultados, sanciones y cuotas. Los marcadores en directo son provisionales hasta que los confirma. Matchday anota cuotas y pagos, pero no mueve dinero.',
      },
      service: {
        title: 'El servicio',
        body: 'Trabajamos para que Matchday esté disponible y sea exacto, pero no podemos prometer que siempre lo sea. Podemos cambiar el servicio y estas condiciones. Puedes dejar de usarlo y borrar tu cuenta cuando quieras. Nada de esto limita los derechos que te da la ley.',
      },
    },
  },
});
