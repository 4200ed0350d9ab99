import { isDate, isDateWithYear } from '../values/date';
import { readGoalCount, readScore, readUnplayedStatus } from '../values/result';
import { isRoundNumber } from '../values/round';
import { splitTeamNames } from '../values/teams';
import { hasLetters } from '../values/text';
import { readTime } from '../values/time';
import { readWalkover } from '../values/walkover';
import { combineWords, splitWords, type ColumnDefinition } from './column-definition';
import { assignColumn, hasValues, type Column, type ColumnIndexes } from './column-mapping';
import type { TableFormat } from './find-table';

export const MATCH_FIELDS = [
  'homeTeamName',
  'awayTeamName',
  'teamNames',
  'round',
  'date',
  'time',
  'venue',
  'score',
  'homeScore',
  'awayScore',
  'status',
] as const;
export type MatchField = (typeof MATCH_FIELDS)[number];

const TEAM_WORDS = splitWords('teamname nombreequipo clubname team equipo club side name nombre');
const GOAL_WORDS = splitWords(`
  ftscore ftgoals scoreft goalsft fulltimescore fulltimegoals scorefulltime finalscore fulltime
  score goals goal goalcount goles gol marcador resultado result tantos ft
`);
// "a" is last on both sides: it is the home team beside "b" and the away team beside "h".
const HOME_WORDS = splitWords('home local locales casa host anfitrion');
const HOME_LETTERS = splitWords('1 one uno h l a');
const AWAY_WORDS = splitWords(
  'away visitante visitantes visita visit visitor visitors visiting guest fuera',
);
const AWAY_LETTERS = splitWords('2 two dos b v a');

function listTeamHeaders(words: string[], letters: string[]): string[] {
  const numberedNames = letters.map((letter) => `team${letter}name`);
  return [...combineWords([...words, ...letters], TEAM_WORDS), ...numberedNames, ...words];
}

function listGoalHeaders(sides: string[]): string[] {
  return combineWords([...sides, ...combineWords(sides, ['team', 'equipo', 'club'])], GOAL_WORDS);
}

function isName(cell: string): boolean {
  return hasLetters(cell) && readUnplayedStatus(cell) === null;
}

function isGoalCount(cell: string): boolean {
  return readGoalCount(cell) !== null;
}

function isScore(cell: string): boolean {
  return readScore(cell) !== null;
}

/** False for "2:1" and "15", which could be a score or a round. */
function isClockTime(cell: string): boolean {
  return /[:.h]\d\d|m\.?$/i.test(cell) && readTime(cell) !== null;
}

function hasTwoTeamNames(cell: string): boolean {
  return hasLetters(cell) && splitTeamNames(cell) !== null;
}

export const MATCH_COLUMNS: ColumnDefinition<MatchField>[] = [
  {
    field: 'homeTeamName',
    headers: listTeamHeaders(HOME_WORDS, HOME_LETTERS),
    ambiguousHeaders: splitWords('team teams equipo equipos'),
    isValue: hasLetters,
  },
  {
    field: 'awayTeamName',
    headers: listTeamHeaders(AWAY_WORDS, AWAY_LETTERS),
    ambiguousHeaders: splitWords('team teams equipo equipos'),
    isValue: hasLetters,
  },
  {
    field: 'homeScore',
    headers: ['fthg', ...listGoalHeaders([...HOME_WORDS, ...HOME_LETTERS]), 'hg', 'gl'],
    ambiguousHeaders: [...GOAL_WORDS, ...HOME_WORDS, 'g1', 'gf', 'g'],
    isValue: isGoalCount,
  },
  {
    field: 'awayScore',
    headers: ['ftag', ...listGoalHeaders([...AWAY_WORDS, ...AWAY_LETTERS]), 'ag', 'gv'],
    ambiguousHeaders: [...GOAL_WORDS, ...AWAY_WORDS, 'g2', 'gc', 'ga', 'g'],
    isValue: isGoalCount,
  },
  {
    field: 'score',
    headers: splitWords(`
      ft ftscore scoreft fulltime fulltimescore finalscore resultadofinal marcadorfinal
      score result resultado marcador
    `),
    ambiguousHeaders: splitWords('scores results resultados res rdo final goals goles v vs'),
    isValue: isScore,
  },
  {
    field: 'date',
    headers: [
      ...splitWords('date fecha datetime fechahora diahora'),
      ...combineWords(
        splitWords('date fecha datetime'),
        splitWords('match game fixture kickoff start event partido juego encuentro local utc gmt'),
      ),
    ],
    ambiguousHeaders: splitWords('dia day kickoff kickoffat kickofftime start starttime when time'),
    isValue: isDate,
  },
  {
    field: 'time',
    headers: [
      ...splitWords('time hora horario kickoff ko'),
      ...combineWords(
        splitWords('time hora'),
        splitWords('kickoff ko match game start partido juego inicio comienzo local utc gmt'),
      ),
    ],
    ambiguousHeaders: splitWords('start inicio hour hr hs'),
    isValue: (cell) => readTime(cell) !== null,
  },
  {
    field: 'round',
    headers: combineWords(
      splitWords('jornada round matchday matchweek gameweek week wk ronda semana'),
      ['', ...splitWords('number numero num nro no n # name')],
    ),
    // In South America a round is a "fecha".
    ambiguousHeaders: splitWords('fecha nofecha nrofecha j jor jda rd rnd gw md mw'),
    isValue: isRoundNumber,
  },
  {
    field: 'venue',
    headers: combineWords(
      splitWords(`
        venue pitch campo campojuego cancha ground stadium estadio field location sede lugar
        instalacion pista pabellon terreno terrenojuego recinto escenario ubicacion arena
      `),
      ['', 'name', 'nombre'],
    ),
    isValue: hasLetters,
  },
  {
    field: 'status',
    headers: splitWords(`
      status matchstatus statusnotes estado estadopartido estatus situacion
      played isplayed finished completed jugado disputado finalizado
    `),
    isValue: hasLetters,
  },
  {
    field: 'teamNames',
    headers: [],
    ambiguousHeaders: splitWords('match fixture game teams matchup partido encuentro equipos'),
    isValue: hasTwoTeamNames,
  },
];

/** Score columns between the two teams often have no header of their own. */
function assignScoreBetweenTeams(indexes: ColumnIndexes<MatchField>, columns: Column[]): void {
  const { homeTeamName = 0, awayTeamName = 0, score, homeScore } = indexes;
  if (score !== undefined || homeScore !== undefined) return;
  const candidates = columns
    .slice(homeTeamName + 1, awayTeamName)
    .filter((column) => column.header.length <= 1 && !hasValues(column, isClockTime));
  assignScoreColumns(indexes, candidates);
}

/** A header merged over both goal columns leaves the second without one, and a dash may part them. */
function assignUnnamedAwayScore(indexes: ColumnIndexes<MatchField>, columns: Column[]): void {
  if (indexes.homeScore === undefined) return;
  const nextColumns = columns.slice(indexes.homeScore + 1, indexes.homeScore + 3);
  const candidates = nextColumns.filter((column) => column.header === '');
  assignColumn(indexes, 'awayScore', candidates, isGoalCount);
}

function assignScoreColumns(indexes: ColumnIndexes<MatchField>, columns: Column[]): void {
  assignColumn(indexes, 'score', columns, isScore);
  assignColumn(indexes, 'homeScore', columns, isGoalCount);
  assignColumn(indexes, 'awayScore', columns, isGoalCount);
}

export const MATCH_FORMAT: TableFormat<MatchField> = {
  fields: MATCH_FIELDS,
  definitions: MATCH_COLUMNS,
  mergeableFields: ['round', 'date'],

  inferColumns(columns) {
    const indexes: ColumnIndexes<MatchField> = {};
    assignColumn(indexes, 'date', columns, isDateWithYear);
    assignColumn(indexes, 'time', columns, isClockTime);
    assignColumn(indexes, 'round', columns.slice(0, 1), isRoundNumber);
    assignColumn(indexes, 'teamNames', columns, hasTwoTeamNames);
    if (indexes.teamNames === undefined) {
      assignColumn(indexes, 'homeTeamName', columns, isName);
      assignColumn(indexes, 'awayTeamName', columns, isName);
    }
    assignScoreColumns(indexes, columns.slice(indexes.homeTeamName ?? indexes.teamNames));
    assignColumn(indexes, 'venue', columns, isName);
    return indexes;
  },

  refineColumns(recognizedIndexes, columns) {
    const indexes = { ...recognizedIndexes };
    assignScoreBetweenTeams(indexes, columns);
    assignUnnamedAwayScore(indexes, columns);
    // Beside two goal columns, "Result" names the winner or a walkover.
    const { score, homeScore, awayScore, ...others } = indexes;
    const hasGoalColumns = homeScore !== undefined && awayScore !== undefined;
    if (score !== undefined && !hasGoalColumns) return { ...others, score };
    const hasWalkovers = columns.some(
      ({ index, values }) => index === score && values.some(readWalkover),
    );
    return { ...(hasWalkovers && { status: score }), ...others, homeScore, awayScore };
  },

  listMissingFields(indexes) {
    if (indexes.teamNames !== undefined) return [];
    return (['homeTeamName', 'awayTeamName'] as const).filter(
      (field) => indexes[field] === undefined,
    );
  },
};
