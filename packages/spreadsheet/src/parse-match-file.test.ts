import { expect, test } from 'vitest';
import { parseMatchFile } from './index';

function parseLines(lines, options = {}) {
  return parseMatchFile(Buffer.from(lines.join('\r\n')), { fileName: 'matches.csv', ...options });
}

const expectedMatch = { homeTeamName: 'Ribera', awayTeamName: 'Norte', homeScore: 2, awayScore: 1 };

test.each([
  'HomeTeam,FTHG,FTAG,AwayTeam',
  'home_team,home_score,away_score,away_team',
  'Home Team Name,Home Team Goals,Away Team Goals,Away Team Name',
  'EQUIPO LOCAL,GOLES DEL LOCAL,GOLES DEL VISITANTE,EQUIPO VISITANTE',
  'Local,Goles (L),Goles (V),Visita',
  'Team A,Score A,Score B,Team B',
  'team_h,team_h_score,team_a_score,team_a',
  'team1,score1,score2,team2',
  'home,hgoal,vgoal,visitor',
  'Equipo,Goles,Goles,Equipo',
  'Local,Goles,Goles.1,Visitante',
  'Local,GF,GC,Visitante',
  'Local,Resultado,,Visitante',
  'Local,,,Visitante',
])('recognizes the headers %s', async (header) => {
  const { rows } = await parseLines([header, 'Ribera,2,1,Norte']);

  expect(rows).toMatchObject([expectedMatch]);
});

test.each([';', '\t', '|', ', '])(
  'reads cells separated by %j below a title',
  async (separator) => {
    const { rows } = await parseLines([
      'Liga del Barrio, Sevilla, 2026',
      ['Local', 'Resultado', 'Visitante'].join(separator),
      ['Ribera', '2-1', '"Norte"'].join(separator),
    ]);

    expect(rows).toMatchObject([expectedMatch]);
  },
);

test('skips blank rows, repeated headers, byes, totals and notes', async () => {
  const result = await parseLines([
    'Home,Away,HG,AG',
    ',,,',
    'Ribera,Norte,2,1',
    'HOME,AWAY,HG,AG',
    'Sur,Descansa,,',
    'Total,,2,1',
    'Printed by the committee',
  ]);

  expect(result).toMatchObject({ rows: [{ ...expectedMatch, rowNumber: 3 }], errors: [] });
});

test('ignores half-time scores and a column that names the winner', async () => {
  const { rows } = await parseLines([
    'Home,Away,HTHG,HTAG,Result,FTHG,FTAG',
    'Ribera,Norte,0,1,H,2,1',
  ]);

  expect(rows).toMatchObject([expectedMatch]);
});

test('ignores a format hint in a header', async () => {
  const { rows } = await parseLines([
    'Date dd/mm/yyyy,Time HH:MM,Home,Away',
    '15/09/2026,10:30,A,B',
  ]);

  expect(rows).toMatchObject([{ date: '2026-09-15', time: '10:30' }]);
});

test('reads both teams from one column', async () => {
  const { rows } = await parseLines(['Partido;Resultado', 'Ribera vs. Norte;2-1']);

  expect(rows).toMatchObject([expectedMatch]);
});

test('reads Fecha as the round when it holds round numbers', async () => {
  const { rows } = await parseLines(['Fecha,Día,Local,Visitante', '3,15/09/2026,Ribera,Norte']);

  expect(rows).toMatchObject([{ round: 3, date: '2026-09-15' }]);
});

test('takes the round and the date from headings', async () => {
  const { rows } = await parseLines([
    'Jornada 1 (13-09-2026)',
    'Local;Visitante',
    'Ribera;Norte',
    'JORNADA 2',
    'Domingo 20 de septiembre de 2026',
    'Norte;Sur',
  ]);

  expect(rows).toMatchObject([
    { round: 1, date: '2026-09-13' },
    { round: 2, date: '2026-09-20' },
  ]);
});

test('takes no date from a title that says when the file was printed', async () => {
  const { rows } = await parseLines(['Printed 13/09/2026', 'Home,Away', 'Ribera,Norte']);

  expect(rows).toMatchObject([{ date: null }]);
});

test('repeats the value of a merged round cell', async () => {
  const { rows } = await parseLines(['Round,Home,Away', '1,A,B', ',C,D', '2,A,C', ',B,D']);

  expect(rows.map((row) => row.round)).toEqual([1, 1, 2, 2]);
});

test('leaves a single missing round empty', async () => {
  const { rows } = await parseLines(['Round,Home,Away', '1,A,B', '1,C,D', ',A,C']);

  expect(rows.map((row) => row.round)).toEqual([1, 1, null]);
});

test('reads pasted cells without a header row', async () => {
  const { rows } = await parseLines(['3\t15/09/2026\t10:30\tRibera\t2-1\tNorte\tCampo 1']);

  expect(rows).toMatchObject([
    { ...expectedMatch, round: 3, date: '2026-09-15', time: '10:30', venue: 'Campo 1' },
  ]);
});

test('reports missing columns when the headers are unknown', async () => {
  const { errors } = await parseLines(['Heim,Gast,Ergebnis', 'Ribera,Norte,2:1']);

  expect(errors).toMatchObject([{ code: 'missing_columns', value: 'homeTeamName, awayTeamName' }]);
});

test('maps columns by header or by index', async () => {
  const { rows } = await parseLines(['Heim,Gast,Ergebnis', 'Ribera,Norte,2:1'], {
    columnMapping: { homeTeamName: 'Heim', awayTeamName: 1, score: 2 },
  });

  expect(rows).toMatchObject([expectedMatch]);
});

test('leaves a field unread when it is mapped to null', async () => {
  const { rows } = await parseLines(['Home,Away,Venue', 'Ribera,Norte,Campo 1'], {
    columnMapping: { venue: null },
  });

  expect(rows).toMatchObject([{ venue: null }]);
});

test('reports each bad row and keeps the others', async () => {
  const result = await parseLines(['Round,Home,Away', '1,Ribera,TBD', '1,Sur,SUR', '1,Este,Oeste']);

  expect(result).toMatchObject({
    rows: [{ rowNumber: 4 }],
    errors: [
      { code: 'missing_team', rowNumber: 2, value: 'Ribera' },
      { code: 'same_team', rowNumber: 3, value: 'Sur' },
    ],
  });
});

test('reports the row of a quote that is never closed', async () => {
  const { errors } = await parseLines(['Home,Away', '"Ribera,Norte', 'Sur,Este']);

  expect(errors).toMatchObject([{ code: 'invalid_quotes', rowNumber: 2 }]);
});

test.each([[[]], [['Home,Away']]])('reports no rows for the lines %j', async (lines) => {
  expect((await parseLines(lines)).errors).toMatchObject([{ code: 'no_rows' }]);
});
