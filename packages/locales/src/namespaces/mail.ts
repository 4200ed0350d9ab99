import { defineNamespace } from '../define-namespace';

export const mail = defineNamespace({
  en: {
    signInSubject: '{{code}} is your Matchday sign-in code',
    signInBody:
      'Enter this code to sign in:\n\n{{code}}\n\nIt works once, for {{minutes}} minutes. If you didn’t ask for it, you can ignore this email.',
  },
  es: {
    signInSubject: '{{code}} es tu código de acceso a Matchday',
    signInBody:
      'Escribe este código para iniciar sesión:\n\n{{code}}\n\nSirve una sola vez, durante {{minutes}} minutos. Si no lo has pedido, ignora este correo.',
  },
});
