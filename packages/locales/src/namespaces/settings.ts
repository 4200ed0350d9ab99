import { defineNamespace } from '../define-namespace';

export const settings = defineNamespace({
  en: {
    signedOut: 'Sign in to follow teams, join your squad and get goal alerts.',
    changeName: 'Change your name',
    display: 'Display',
    sunModeHint: 'High contrast and larger buttons',
    language: 'App language',
    automatic: 'Auto',
    signOutTitle: 'Sign out of this phone?',
  },
  es: {
    signedOut: 'Inicia sesión para seguir equipos, unirte a tu plantilla y recibir avisos de gol.',
    changeName: 'Cambia tu nombre',
    display: 'Pantalla',
    sunModeHint: 'Alto contraste y botones más grandes',
    language: 'Idioma de la app',
    automatic: 'Auto',
    signOutTitle: '¿Cerrar sesión en este teléfono?',
  },
});
