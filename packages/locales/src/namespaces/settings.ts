import { defineNamespace } from '../define-namespace';

export const settings = defineNamespace({
  en: {
    signedOut: 'Sign in to follow teams, join your squad and get goal alerts.',
    changeName: 'Change your name',
    display: 'Display',
    sunModeHint: 'High contrast and larger buttons',
    language: 'App language',
    automatic: 'Auto',
    privacy: 'Privacy',
    analytics: 'Share usage data',
    analyticsHint: 'Anonymous counts and crash reports',
    privacyPolicy: 'Privacy policy',
    terms: 'Terms of use',
    contact: 'Contact us',
    signOutTitle: 'Sign out of this phone?',
  },
  es: {
    signedOut: 'Inicia sesión para seguir equipos, unirte a tu plantilla y recibir avisos de gol.',
    changeName: 'Cambia tu nombre',
    display: 'Pantalla',
    sunModeHint: 'Alto contraste y botones más grandes',
    language: 'Idioma de la app',
    automatic: 'Auto',
    privacy: 'Privacidad',
    analytics: 'Compartir datos de uso',
    analyticsHint: 'Recuentos anónimos e informes de fallos',
    privacyPolicy: 'Política de privacidad',
    terms: 'Condiciones de uso',
    contact: 'Contacto',
    signOutTitle: '¿Cerrar sesión en este teléfono?',
  },
});
