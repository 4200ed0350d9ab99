import { defineNamespace } from '../define-namespace';

export const signIn = defineNamespace({
  en: {
    title: 'Your league, live',
    message: 'Every goal, table and suspension. Sign in with a code by email, no password.',
    email: 'Email',
    emailInvalid: 'Enter an email like name@example.com',
    sendCode: 'Send code',
    browse: 'Browse leagues first',
    codeTitle: 'Check your email',
    codeMessage: 'We sent a code to {{email}}. It works for 10 minutes.',
    code: '6-digit code',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    changeEmail: 'Use another email',
    unavailable: 'Sign-in unavailable, retry',
    sessionExpired:
      'You were signed out. Sign in again; anything saved on this phone is still here.',
    nameTitle: 'What’s your name?',
    nameMessage: 'Your teammates and your league will see it.',
    name: 'Your name',
  },
  es: {
    title: 'Tu liga, en directo',
    message: 'Cada gol, clasificación y sanción. Entra con un código por correo, sin contraseña.',
    email: 'Correo electrónico',
    emailInvalid: 'Escribe un correo como nombre@ejemplo.com',
    sendCode: 'Enviar código',
    browse: 'Ver ligas primero',
    codeTitle: 'Mira tu correo',
    codeMessage: 'Hemos enviado un código a {{email}}. Sirve durante 10 minutos.',
    code: 'Código de 6 cifras',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{seconds}} s',
    changeEmail: 'Usar otro correo',
    unavailable: 'Inicio de sesión no disponible, reinténtalo',
    sessionExpired:
      'Tu sesión se ha cerrado. Vuelve a entrar; lo guardado en este teléfono sigue aquí.',
    nameTitle: '¿Cómo te llamas?',
    nameMessage: 'Lo verán tus compañeros y tu liga.',
    name: 'Tu nombre',
  },
});
