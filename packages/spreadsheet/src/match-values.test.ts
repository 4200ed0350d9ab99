import { expect, test } from 'vitest';
import { parseMatchFile } from './index';

/** Parses one match per value, with the values in a column named `header`. */
function parseColumn(header, values, options = {}) {
  const lines = [`Home\tAway\t${header}`, ...values.map((value) => `Ribera\tNorte\t${value}`)];
  return parseMatchFile(Buffer.from(lines.join('\n')), { fileName: 'matches.tsv', ...options });
}

test.each([
  '2026-09-15',
  '2026/9/15',
  '20260915',
  '15/09/2026',
  '15.9.26',
  '9/15/26',
  '15-Sep-26',
  '15SEP2026',
  'Tue Sep 15 2026(P)',
  'September 15th, 2026',
  'martes, 15 de septiembre de 2026',
  'mar. 15 sept. 2026',
  'mar 15/09/2026',
  '2026-09-15 00:00:00',
  '46280',
])('reads the date %s', async (value) => {
  const { rows } = await parseColumn('Date', [value]);

  expect(rows).toMatchObject([{ date: '2026-09-15', time: null }]);
});

test.each([
  '2026-09-15T20:00',
  '15/09/2026 20:00:00',
  '15.09.2026 20.00',
  '9/15/2026 8:00 PM',
  '15 Sep 2026, 8pm',
  '15 de septiembre de 2026 a las 20:00 h',
  '15/09/2026 - 20h',
  '20:00 15/09/2026',
  '46280.8333333333',
  '46280,8333333333',
])('reads the date and time %s', async (value) => {
  const { rows } = await parseColumn('Date', [value]);

  expect(rows).toMatchObject([{ date: '2026-09-15', time: '20:00', utcOffset: null }]);
});

test.each([
  ['2026-09-15T20:00:00.000Z', '+00:00'],
  ['2026-09-15 20:00:00-0600', '-06:00'],
])('keeps the UTC offset of %s', async (value, utcOffset) => {
  const { rows } = await parseColumn('Date', [value]);

  expect(rows).toMatchObject([{ time: '20:00', utcOffset }]);
});

test('asks for the date order when the whole file is ambiguous', async () => {
  const result = await parseColumn('Date', ['07.01.2018', '08.01.2018']);

  expect(result).toMatchObject({
    rows: [],
    errors: [{ code: 'ambiguous_date_order', rowNumber: 2, value: '07.01.2018' }],
  });
});

test.each([
  ['dmy', '2018-01-07'],
  ['mdy', '2018-07-01'],
])('reads 07.01.2018 with dateOrder %s as %s', async (dateOrder, date) => {
  const { rows } = await parseColumn('Date', ['07.01.2018'], { dateOrder });

  expect(rows).toMatchObject([{ date }]);
});

test('takes the date order from another row', async () => {
  const { rows } = await parseColumn('Date', ['07.01.2018', '14.01.2018']);

  expect(rows[0].date).toBe('2018-01-07');
});

test('asks for the date order when rows contradict each other', async () => {
  const { errors } = await parseColumn('Date', ['14/01/2018', '01/21/2018']);

  expect(errors).toMatchObject([{ code: 'ambiguous_date_order' }]);
});

test('asks for the date order when two-digit years seem to come first', async () => {
  const { errors } = await parseColumn('Date', ['26-09-12', '26-09-19']);

  expect(errors).toMatchObject([{ code: 'ambiguous_date_order' }]);
});

test('reads a two-digit year first with dateOrder ymd', async () => {
  const { rows } = await parseColumn('Date', ['26-09-12'], { dateOrder: 'ymd' });

  expect(rows).toMatchObject([{ date: '2026-09-12' }]);
});

test('asks for the year when a date has none', async () => {
  const { errors } = await parseColumn('Fecha', ['6 de octubre']);

  expect(errors).toMatchObject([{ code: 'missing_year', value: '6 de octubre' }]);
});

test('moves dates without a year into the next year after December', async () => {
  const { rows } = await parseColumn('Fecha', ['20 dic', '10 ene'], { firstYear: 2026 });

  expect(rows.map((row) => row.date)).toEqual(['2026-12-20', '2027-01-10']);
});

test.each([
  ['9:30', '09:30'],
  ['15:00:00', '15:00'],
  ['3pm', '15:00'],
  ['3:30 p. m.', '15:30'],
  ['12:15 AM', '00:15'],
  ['12 PM', '12:00'],
  ['15.30', '15:30'],
  ['15h30', '15:30'],
  ['15:30 hrs.', '15:30'],
  ['930', '09:30'],
  ['10:00 - 11:30', '10:00'],
  ['0.625', '15:00'],
  ['TBC', null],
  ['Por definir', null],
])('reads the time %s as %s', async (value, time) => {
  const { rows } = await parseColumn('Hora', [value]);

  expect(rows).toMatchObject([{ time }]);
});

test.each([
  '2-1',
  '2 : 1',
  '2–1 (1–0)',
  '2 x 1',
  '2 a 1',
  '02:01',
  '2-1 a.e.t.',
  '(4) 2–1 (3)',
  '4-3 pen. 2-1 a.e.t.',
  '2-1, 4-3 pens',
  "'2-1",
])('reads the score %s', async (value) => {
  const { rows } = await parseColumn('Result', [value]);

  expect(rows).toMatchObject([{ homeScore: 2, awayScore: 1, status: 'confirmed' }]);
});

test.each([
  ['', 'scheduled'],
  ['-:-', 'scheduled'],
  ['vs', 'scheduled'],
  ['P - P', 'postponed'],
  ['APLAZADO', 'postponed'],
  ['Cancelled', 'cancelled'],
])('reads the score %j as %s', async (value, status) => {
  const { rows } = await parseColumn('Result', [value]);

  expect(rows).toMatchObject([{ homeScore: null, awayScore: null, status }]);
});

test.each([
  '0-3 W.O.',
  'WO 0:3',
  '0–3 (w/o)',
  '0-3 walkover',
  '0-3 forfeit',
  '0-3 por incomparecencia',
  '0-3 (Incomp.)',
  '0-3 por default',
  '0-3 N.P.',
])('reads the score %s as a walkover', async (value) => {
  const { rows } = await parseColumn('Result', [value]);

  expect(rows).toMatchObject([{ outcome: 'away_walkover', homeScore: 0, awayScore: 3 }]);
});

test.each([
  ['H - W', 'home_walkover'],
  ['HWO', 'home_walkover'],
  ['Incomparecencia del visitante', 'home_walkover'],
  ['Away walkover', 'away_walkover'],
  ['Incomparecencia local', 'away_walkover'],
  ['Doble W.O.', 'double_forfeit'],
  ['Neither team appeared', 'double_forfeit'],
])('reads the result %s as %s without a score', async (value, outcome) => {
  const { rows } = await parseColumn('Result', [value]);

  expect(rows).toMatchObject([{ status: 'confirmed', outcome, homeScore: null }]);
});

test.each([
  ['3\t0\tIncomparecencia', 'home_walkover'],
  ['0\t0\tDoble incomparecencia', 'double_forfeit'],
  ['A\tW\t', 'away_walkover'],
  ['3\t0\tH - W', 'home_walkover'],
  ['3\t0\tWon', 'played'],
  ['2\t1\tNo se presentó el árbitro', 'played'],
  ['2\t1\tReferee no-show', 'played'],
])('reads the goals and status %j as %s', async (cells, outcome) => {
  const { rows } = await parseColumn('GL\tGV\tEstado', [cells]);

  expect(rows).toMatchObject([{ status: 'confirmed', outcome }]);
});

test.each([
  ['False', null],
  ['No', null],
  ['Pendiente', null],
  ['True', 0],
  ['Sí', 0],
  ['x', 0],
])('reads 0-0 with the played flag %s as %s goals', async (flag, homeScore) => {
  const { rows } = await parseColumn('GL\tGV\tJugado', [`0\t0\t${flag}`]);

  expect(rows).toMatchObject([{ homeScore }]);
});

test.each([
  ['3.0', 3],
  ['3E+00', 3],
  ['1,20E+01', 12],
  ['Jornada 3', 3],
  ['J03', 3],
  ['3ª jornada', 3],
  ['3rd Round', 3],
  ['Regular Season - 3', 3],
  ['Round of 16', 'Round of 16'],
  ['6 De Octubre', '6 De Octubre'],
])('reads the round %s as %j', async (value, round) => {
  const { rows } = await parseColumn('Jornada', [value]);

  expect(rows).toMatchObject([{ round }]);
});

test.each([
  ['Date', '31/02/2026', 'invalid_date'],
  ['Date', 'September 2026', 'invalid_date'],
  ['Date', '15/09/2026 25:00', 'invalid_date'],
  ['Time', '25:00', 'invalid_time'],
  ['Score', '2-1-3', 'invalid_score'],
  ['Score', '-2-1', 'invalid_score'],
  ['Score', '02-Jan', 'invalid_score'],
  ['Score', '1000-0', 'invalid_score'],
  ['Score', 'W.O.', 'missing_walkover_winner'],
  ['Score', '0-0 W.O.', 'missing_walkover_winner'],
  ['Score', '0-3 home walkover', 'missing_walkover_winner'],
  ['Status', 'Walkover', 'missing_walkover_winner'],
  ['Round', '1000', 'invalid_round'],
  ['Venue', 'a'.repeat(81), 'name_too_long'],
])('reports %s %s as %s', async (header, value, code) => {
  const result = await parseColumn(header, [value]);

  expect(result).toMatchObject({ rows: [], errors: [{ code, rowNumber: 2, value }] });
});

test.each([
  ['3-0 W.O.\tAnulado', 'cancelled'],
  ['\tCancelled - both teams no-show', 'cancelled'],
  ['\tAplazado por incomparecencia', 'postponed'],
])('reads the result and status %j as %s and not as a walkover', async (cells, status) => {
  const { rows } = await parseColumn('Result\tStatus', [cells]);

  expect(rows).toMatchObject([{ status, outcome: 'played', homeScore: null }]);
});

test('reads a walkover from a result column beside two goal columns', async () => {
  const { rows } = await parseColumn('GL\tGV\tResultado', ['3\t0\tW.O.', '1\t1\tX']);

  expect(rows).toMatchObject([{ outcome: 'home_walkover' }, { outcome: 'played', homeScore: 1 }]);
});

test('reports a row with only one goal count', async () => {
  const { errors } = await parseColumn('Home goals\tAway goals', ['2\t']);

  expect(errors).toMatchObject([{ code: 'invalid_score' }]);
});
