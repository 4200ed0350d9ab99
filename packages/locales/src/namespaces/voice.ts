import { defineNamespace } from '../define-namespace';

export const voice = defineNamespace({
  en: {
    title: 'Voice',
    language: 'Voice language',
    languageHint: 'For recording events by voice. Audio never leaves this phone.',
    listening: 'Listening…',
    examples: '“goal number 9 home”\n“yellow card 4 away”\n“sub 7 off 14 on home”',
    transcript: '“{{transcript}}”',
    whichTeam: 'Which team?',
    resultingScore: 'makes it {{homeScore}}–{{awayScore}}',
    savingIn: 'Saving in {{seconds}} s',
    saveNow: 'Save now',
    tryAgain: 'Try again',
    failure: {
      not_understood: { title: 'Not understood', message: 'Nothing was saved. Say it like this:' },
      interrupted: {
        title: 'Interrupted',
        message: 'A call or another app took the microphone. Nothing was saved.',
      },
      unavailable: {
        title: 'Voice didn’t start',
        message: 'Nothing was saved. Try again, or use the buttons.',
      },
    },
    missingPack: {
      title: 'Download the offline voice pack in system settings',
      download:
        'Download it here, or in Settings › System › Languages › On-device speech recognition. The buttons work without it.',
      dictation_settings:
        'In Settings › General › Keyboard, turn on Dictation, and choose the iPhone’s own language as this app’s voice language. The buttons work without it.',
      system_update:
        'Voice needs Android 13 or later to keep audio on the phone. The buttons work without it.',
      action: 'Download',
      started: 'The download has started. Try Voice again when it has finished.',
      failed: 'The download didn’t start. Check your connection.',
    },
    microphoneDenied: 'Voice is off: the microphone isn’t allowed.',
    openSettings: 'Settings',
  },
  es: {
    title: 'Voz',
    language: 'Idioma de voz',
    languageHint: 'Para anotar acciones con la voz. El audio nunca sale de este teléfono.',
    listening: 'Escuchando…',
    examples: '«gol del 9 local»\n«amarilla al 4 visitante»\n«cambio del 7 por el 14 local»',
    transcript: '«{{transcript}}»',
    whichTeam: '¿De qué equipo?',
    resultingScore: 'pone el {{homeScore}}–{{awayScore}}',
    savingIn: 'Se guarda en {{seconds}} s',
    saveNow: 'Guardar ya',
    tryAgain: 'Repetir',
    failure: {
      not_understood: { title: 'No se ha entendido', message: 'No se ha guardado nada. Dilo así:' },
      interrupted: {
        title: 'Interrumpido',
        message: 'Una llamada u otra app ha usado el micrófono. No se ha guardado nada.',
      },
      unavailable: {
        title: 'La voz no se ha activado',
        message: 'No se ha guardado nada. Repítelo o usa los botones.',
      },
    },
    missingPack: {
      title: 'Descarga el paquete de voz sin conexión en los ajustes del sistema',
      download:
        'Descárgalo aquí o en Ajustes › Sistema › Idiomas › Reconocimiento de voz en el dispositivo. Los botones funcionan sin él.',
      dictation_settings:
        'En Ajustes › General › Teclado, activa el Dictado y elige el idioma del iPhone como idioma de voz de esta app. Los botones funcionan sin él.',
      system_update:
        'La voz necesita Android 13 o posterior para que el audio no salga del teléfono. Los botones funcionan sin ella.',
      action: 'Descargar',
      started: 'La descarga ha empezado. Vuelve a probar la voz cuando termine.',
      failed: 'La descarga no ha empezado. Comprueba la conexión.',
    },
    microphoneDenied: 'Sin voz: el micrófono no tiene permiso.',
    openSettings: 'Ajustes',
  },
});
