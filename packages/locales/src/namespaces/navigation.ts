import { defineNamespace } from '../define-namespace';

/** The phone's tabs, by route name. */
export const navigation = defineNamespace({
  en: {
    Home: 'Home',
    Discover: 'Discover',
    Agenda: 'Agenda',
    Round: 'Round',
    Community: 'Community',
    Settings: 'Settings',
  },
  es: {
    Home: 'Inicio',
    Discover: 'Buscar',
    Agenda: 'Agenda',
    Round: 'Jornada',
    Community: 'Comunidad',
    Settings: 'Ajustes',
  },
});
