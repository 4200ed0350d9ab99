import { expect, test } from 'vitest';
import { parseRosterFile } from './index';

function parseLines(lines, encoding = 'utf8') {
  return parseRosterFile(Buffer.from(lines.join('\n'), encoding), { fileName: 'roster.csv' });
}

test.each([
  ['Windows-1252', 'Muñoz;9', 'latin1'],
  ['UTF-8 with a byte order mark', '\ufeffMuñoz;9', 'utf8'],
  ['UTF-16', '\ufeffMuñoz;9', 'utf16le'],
])('reads Muñoz;9 in %s', async (_, line, encoding) => {
  const { rows } = await parseLines([line], encoding);

  expect(rows).toMatchObject([{ teamName: null, displayName: 'Muñoz', shirtNumber: 9 }]);
});

test.each([
  ['Team;Player;No.', 'Ribera;Ana Gil Rey;9'],
  ['EQUIPO;Nombre y apellidos;Nº', 'Ribera;Ana  Gil Rey;09'],
  ['Club;First name;Surname;Shirt #', 'Ribera;Ana;Gil Rey;#9'],
  ['Equipo;Apellidos;Nombre;Número de camiseta', 'Ribera;Gil Rey;Ana;9.0'],
  ['Equipo;Nombre(s);Apellido paterno;Apellido materno;Playera', 'Ribera;Ana;Gil;Rey;9'],
  ['N°;Equipo;Jugador;Dorsal', '1;Ribera;Ana Gil Rey;9'],
  ['team_name;full_name;last_name;jersey_number', 'Ribera;Ana Gil Rey;Gil;9'],
])('recognizes the headers %s', async (header, line) => {
  const { rows } = await parseLines([header, line]);

  expect(rows).toMatchObject([{ teamName: 'Ribera', displayName: 'Ana Gil Rey', shirtNumber: 9 }]);
});

test.each(['0', '00', '100', '9.5', 'nine'])(
  'names the range for shirt number %s',
  async (value) => {
    const { errors } = await parseLines(['Nombre;Dorsal', `Muñoz;${value}`]);

    expect(errors).toMatchObject([
      {
        code: 'invalid_shirt_number',
        rowNumber: 2,
        value,
        message: expect.stringContaining('1 to 99'),
      },
    ]);
  },
);

test('reads a player without a shirt number', async () => {
  const { rows } = await parseLines(['Nombre;Dorsal', 'Muñoz;']);

  expect(rows).toMatchObject([{ displayName: 'Muñoz', shirtNumber: null }]);
});

test('reports a shirt number without a name', async () => {
  const { errors } = await parseLines(['Equipo;Nombre;Dorsal', 'Ribera;;9']);

  expect(errors).toMatchObject([{ code: 'missing_player_name', rowNumber: 2 }]);
});

test('takes the country for the team when every player has another club', async () => {
  const lines = [...'ABCDE'].map((letter) => `Club ${letter},Spain,Player ${letter}`);

  const { rows } = await parseLines(['Club,Country,Name', ...lines]);

  expect(rows[0].teamName).toBe('Spain');
});

test('takes team names from the headings of several lists', async () => {
  const { rows } = await parseLines([
    'Equipo: Ribera',
    'Nombre;Dorsal',
    'Ana;9',
    'Norte',
    'Nombre;Dorsal',
    'Eva;4',
  ]);

  expect(rows.map((row) => row.teamName)).toEqual(['Ribera', 'Norte']);
});

test('takes no team name from the title of a single list', async () => {
  const { rows } = await parseLines(['Hoja de inscripción', 'Nombre;Dorsal', 'Ana;9']);

  expect(rows).toMatchObject([{ teamName: null }]);
});
