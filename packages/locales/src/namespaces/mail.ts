import { defineNamespace } from '../define-namespace';

export const mail = defineNamespace({
  en: {
    refereeSubject: 'You’re now a referee in {{league}}',
    refereeBody:
      '{{league}} has added you as a referee on Matchday.\n\nGet the app at {{url}} and sign in with {{email}}. Your matches are under Agenda, and you can record them without signal.\n\nIf you don’t know this league, you can ignore this email.',
    organizerSubject: 'You’re now an organizer of {{league}}',
    organizerBody:
      '{{league}} has added you as an organizer on Matchday.\n\nSign in at {{url}}/console with {{email}} to manage its teams, fixtures and results.\n\nIf you don’t know this league, you can ignore this email.',
    reportSubject: 'A post was reported in {{league}}',
    reportBody:
      'Someone reported a post or comment in {{league}}. Hide it or keep it here:\n\n{{url}}\n\nYou get at most one email a day about this league’s reports.',
    signInSubject: '{{code}} is your Matchday sign-in code',
    signInBody:
      'Enter this code to sign in:\n\n{{code}}\n\nIt works once, for {{minutes}} minutes. If you didn’t ask for it, you can ignore this email.',
  },
  es: {
    refereeSubject: 'Ya arbitras en {{league}}',
    refereeBody:
      '{{league}} te ha añadido como árbitro en Matchday.\n\nDescarga la app desde {{url}} y entra con {{email}}. Tus partidos están en Agenda, y puedes anotarlos sin cobertura.\n\nSi no conoces esta liga, ignora este correo.',
    organizerSubject: 'Ya organizas {{league}}',
    organizerBody:
      '{{league}} te ha añadido a su organización en Matchday.\n\nEntra en {{url}}/console con {{email}} para gestionar sus equipos, su calendario y sus resultados.\n\nSi no conoces esta liga, ignora este correo.',
    reportSubject: 'Han denunciado una publicación en {{league}}',
    reportBody:
      'Alguien ha denunciado una publicación o un comentario en {{league}}. Decide aquí si se oculta o se mantiene:\n\n{{url}}\n\nRecibirás como mucho un correo al día sobre las denuncias de esta liga.',
    signInSubject: '{{code}} es tu código de acceso a Matchday',
    signInBody:
      'Escribe este código para iniciar sesión:\n\n{{code}}\n\nSirve una sola vez, durante {{minutes}} minutos. Si no lo has pedido, ignora este correo.',
  },
});
