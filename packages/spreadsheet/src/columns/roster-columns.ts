import { isDate } from '../values/date';
import { readShirtNumber } from '../values/shirt-number';
import { hasLetters } from '../values/text';
import { combineWords, splitWords, type ColumnDefinition } from './column-definition';
import { assignColumn, type Column, type ColumnIndexes } from './column-mapping';
import type { TableFormat } from './find-table';

export const ROSTER_FIELDS = [
  'displayName',
  'firstName',
  'lastName',
  'secondLastName',
  'shirtNumber',
  'teamName',
] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

const NUMBER_WORDS = splitWords('number numero num nro no nr n #');
const SHIRT_WORDS = splitWords('dorsal shirt jersey camiseta playera camisa casaca');
const PLAYER_WORDS = splitWords('player jugador jugadora futbolista');

function isShirtNumber(cell: string): boolean {
  return readShirtNumber(cell) !== null;
}

function isName(cell: string): boolean {
  return hasLetters(cell) && !isDate(cell);
}

function countDistinctValues(column: Column): number {
  return new Set(column.values).size;
}

export const ROSTER_COLUMNS: ColumnDefinition<RosterField>[] = [
  {
    field: 'displayName',
    headers: [
      ...splitWords('displayname fifadisplayname'),
      ...combineWords(PLAYER_WORDS, splitWords('name fullname nombre nombrecompleto')),
      ...splitWords('fullname nombrecompleto'),
      ...combineWords(['nombre', 'nombres'], ['apellido', 'apellidos']),
      ...PLAYER_WORDS,
      ...splitWords('players jugadores jugadoras name nombre knownas shortname longname'),
    ],
    isValue: hasLetters,
  },
  {
    field: 'firstName',
    headers: combineWords(
      splitWords('firstname firstnames givenname forename first nombres primernombre nombrepila'),
      ['', ...PLAYER_WORDS],
    ),
    isValue: hasLetters,
  },
  {
    field: 'lastName',
    headers: combineWords(
      splitWords(`
        lastname surname familyname secondname last apellidos apellido
        primerapellido 1erapellido apellido1 apellidopaterno appaterno paterno
      `),
      ['', ...PLAYER_WORDS],
    ),
    isValue: hasLetters,
  },
  {
    field: 'secondLastName',
    headers: splitWords('segundoapellido 2oapellido apellido2 apellidomaterno apmaterno materno'),
    isValue: hasLetters,
  },
  {
    field: 'shirtNumber',
    headers: [
      ...combineWords(
        [...SHIRT_WORDS, ...splitWords('squad kit uniform clubjersey')],
        NUMBER_WORDS,
      ),
      'dorsal',
      ...combineWords(PLAYER_WORDS, NUMBER_WORDS),
      ...NUMBER_WORDS,
    ],
    // A column named "Camiseta" can hold sizes.
    ambiguousHeaders: SHIRT_WORDS,
    isValue: isShirtNumber,
  },
  {
    field: 'teamName',
    headers: combineWords(
      splitWords('team equipo squad nationalteam seleccion club country pais nation'),
      ['name', 'nombre', ''],
    ),
    isValue: hasLetters,
  },
];

const CLUB_OR_COUNTRY_HEADER = /^(club|country|pa[ií]s|nation)$/i;

/** A national squad lists each player's club, and a club's squad each player's country. */
function selectTeamColumn(teamColumn: Column, columns: Column[]): Column {
  if (!CLUB_OR_COUNTRY_HEADER.test(teamColumn.header)) return teamColumn;
  // A squad has at least five players, so its name repeats.
  const hasRepeatedTeamNames = countDistinctValues(teamColumn) <= teamColumn.values.length / 5;
  if (hasRepeatedTeamNames) return teamColumn;
  const alternative = columns.find(
    (column) =>
      CLUB_OR_COUNTRY_HEADER.test(column.header) &&
      column.values.length > 0 &&
      countDistinctValues(column) <= column.values.length / 5,
  );
  return alternative ?? teamColumn;
}

/** False for "Nombre" beside "Apellidos", where it is the first name. */
function hasFullNames(nameColumn: Column): boolean {
  return !/^(name|nombre)\b(?!.*(complet|apellido))/i.test(nameColumn.header);
}

export const ROSTER_FORMAT: TableFormat<RosterField> = {
  fields: ROSTER_FIELDS,
  definitions: ROSTER_COLUMNS,
  mergeableFields: ['teamName'],

  inferColumns(columns) {
    const indexes: ColumnIndexes<RosterField> = {};
    // Players' names repeat less than teams' names. In a tie the team is the earlier column.
    const byVariety = [...columns].sort(
      (a, b) => countDistinctValues(b) - countDistinctValues(a) || b.index - a.index,
    );
    assignColumn(indexes, 'shirtNumber', columns, isShirtNumber);
    assignColumn(indexes, 'displayName', byVariety, isName);
    assignColumn(indexes, 'teamName', columns.slice(0, indexes.displayName), isName);
    return indexes;
  },

  refineColumns(recognizedIndexes, columns) {
    const indexes = { ...recognizedIndexes };
    const teamColumn = columns.find((column) => column.index === indexes.teamName);
    if (teamColumn) indexes.teamName = selectTeamColumn(teamColumn, columns).index;

    const nameColumn = columns.find((column) => column.index === indexes.displayName);
    const lacksFirstName = indexes.lastName !== undefined && indexes.firstName === undefined;
    if (nameColumn && lacksFirstName && !hasFullNames(nameColumn)) {
      return { ...indexes, displayName: undefined, firstName: nameColumn.index };
    }
    const { displayName, shirtNumber, teamName } = indexes;
    return nameColumn ? { displayName, shirtNumber, teamName } : indexes;
  },

  listMissingFields({ displayName, firstName, lastName }) {
    return (displayName ?? firstName ?? lastName) === undefined ? ['displayName'] : [];
  },
};
