import { defineNamespace } from '../define-namespace';

/** By the error codes of the spreadsheet parser and the rejections of an import plan. */
export const importProblems = defineNamespace({
  en: {
    file_too_large: 'This file is too large. Copy the rows you need into a new one of up to 5 MB.',
    too_many_rows: 'This file has more than 10,000 rows. Split it and import each part.',
    unreadable_file: 'This file can’t be read. Save it as Excel (.xlsx) or CSV, with no password.',
    invalid_quotes: 'Row {{rowNumber}} opens a quotation mark that isn’t closed properly.',
    no_rows: 'There are no rows to import in this file.',
    missing_columns: 'Some columns weren’t recognised. Choose where the names are.',
    missing_team: '“{{value}}” has no opponent.',
    same_team: '“{{value}}” can’t play against itself.',
    missing_player_name: 'Number {{value}} has no name.',
    name_too_long: '“{{value}}” is longer than 80 characters.',
    invalid_round: '“{{value}}” isn’t a round from 1 to 999.',
    invalid_date: '“{{value}}” isn’t a date. Write it like 2027-01-16.',
    invalid_time: '“{{value}}” isn’t a time. Write it like 16:30.',
    invalid_score: '“{{value}}” isn’t a result. Write it like 2-1, in a cell formatted as text.',
    missing_walkover_winner:
      '“{{value}}” doesn’t say who wins the walkover. Write it like 3-0 W.O., or “Double walkover” if neither team appeared.',
    invalid_shirt_number: '“{{value}}” isn’t a number from 1 to 99.',
    duplicate_match: '{{value}} is already in an earlier row.',
    too_many_rounds: '{{value}} would come after round 999.',
    team_withdrawn: '{{value}}: a withdrawn team can’t get new matches or players.',
    duplicate_player: '{{value}} is already in an earlier row.',
    shirt_number_taken: '{{value}}: a teammate already has that number.',
    roster_full: '{{value}}: the team has no free number left.',
  },
  es: {
    file_too_large:
      'El archivo es demasiado grande. Copia las filas que necesites a uno nuevo de hasta 5 MB.',
    too_many_rows: 'El archivo tiene más de 10.000 filas. Divídelo e importa cada parte.',
    unreadable_file:
      'No se puede leer el archivo. Guárdalo como Excel (.xlsx) o CSV, sin contraseña.',
    invalid_quotes: 'La fila {{rowNumber}} abre unas comillas que no se cierran bien.',
    no_rows: 'El archivo no tiene filas que importar.',
    missing_columns: 'No se han reconocido algunas columnas. Elige dónde están los nombres.',
    missing_team: '«{{value}}» no tiene rival.',
    same_team: '«{{value}}» no puede jugar contra sí mismo.',
    missing_player_name: 'El dorsal {{value}} no tiene nombre.',
    name_too_long: '«{{value}}» tiene más de 80 caracteres.',
    invalid_round: '«{{value}}» no es una jornada del 1 al 999.',
    invalid_date: '«{{value}}» no es una fecha. Escríbela como 2027-01-16.',
    invalid_time: '«{{value}}» no es una hora. Escríbela como 16:30.',
    invalid_score:
      '«{{value}}» no es un resultado. Escríbelo como 2-1, en una celda con formato de texto.',
    missing_walkover_winner:
      '«{{value}}» no dice quién gana por incomparecencia. Escríbelo como 3-0 W.O., o «Doble incomparecencia» si no se presentó ninguno.',
    invalid_shirt_number: '«{{value}}» no es un dorsal del 1 al 99.',
    duplicate_match: '{{value}} ya está en una fila anterior.',
    too_many_rounds: '{{value}} quedaría después de la jornada 999.',
    team_withdrawn: '{{value}}: un equipo retirado no puede tener partidos ni jugadores nuevos.',
    duplicate_player: '{{value}} ya está en una fila anterior.',
    shirt_number_taken: '{{value}}: ese dorsal ya lo lleva alguien del equipo.',
    roster_full: '{{value}}: al equipo no le quedan dorsales libres.',
  },
});
