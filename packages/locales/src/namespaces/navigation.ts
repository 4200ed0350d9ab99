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
    startupFailure: {
      title: 'Matchday couldn’t start',
      message:
        'This phone’s storage didn’t respond. Free up some space or restart the phone, then try again.',
    },
  },
  es: {
    Home: 'Inicio',
    Discover: 'Buscar',
    Agenda: 'Agenda',
    Round: 'Jornada',
    Community: 'Comunidad',
    Settings: 'Ajustes',
    startupFailure: {
      title: 'Matchday no ha podido abrirse',
      message:
        'El almacenamiento del teléfono no responde. Libera espacio o reinicia el teléfono y vuelve a intentarlo.',
    },
  },
});
