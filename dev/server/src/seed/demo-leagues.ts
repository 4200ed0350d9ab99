import type { createLeagueEndpoint, EndpointRequest } from '@league/api';
import type { Kit, KitPattern } from '@league/domain';

export interface LeagueDefinition {
  details: EndpointRequest<typeof createLeagueEndpoint>['body'];
  teams: { name: string; kit?: Kit }[];
  shirtNumbers: number[];
  venues: string[];
  /** Earlier rounds are confirmed. */
  currentRound: number;
  /** The first match of the current round is in play when this is 0. */
  daysUntilCurrentRound: number;
}

function defineTeam(
  name: string,
  primaryColor: string,
  secondaryColor: string,
  pattern: KitPattern,
): { name: string; kit: Kit } {
  return { name, kit: { primaryColor, secondaryColor, pattern } };
}

function getSeasonName(today: Date): string {
  const startYear = today.getFullYear() - (today.getMonth() < 7 ? 1 : 0);
  return `${startYear}/${String(startYear + 1).slice(2)}`;
}

const SHARED_DETAILS = {
  season: getSeasonName(new Date()),
  timeZone: 'Europe/Madrid',
  isPublic: true,
};

export const ELEVEN_A_SIDE: LeagueDefinition = {
  details: {
    ...SHARED_DETAILS,
    name: 'Liga del Barrio',
    city: 'Sevilla',
    tieBreakers: ['head_to_head_points', 'goal_difference', 'goals_for'],
  },
  teams: [
    defineTeam('Atlético Ribera', '#C8202F', '#FFFFFF', 'stripes'),
    defineTeam('Unión Norte', '#14408F', '#FBC02D', 'band'),
    defineTeam('CD Los Olivos', '#15803D', '#FFFFFF', 'hoops'),
    defineTeam('El Faro', '#0F7F7A', '#FFFFFF', 'sash'),
    defineTeam('Sporting Sur', '#F26A12', '#1B1B1B', 'halves'),
    defineTeam('La Estación FC', '#1B1B1B', '#FBC02D', 'sash'),
    defineTeam('UD Cantera', '#7A1535', '#8FCBEF', 'band'),
    defineTeam('Racing Puerto', '#38A3DD', '#FFFFFF', 'halves'),
    defineTeam('Real Molino', '#6A2C9E', '#FFFFFF', 'chevron'),
    defineTeam('Inter Alameda', '#14275A', '#38A3DD', 'stripes'),
  ],
  shirtNumbers: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 14, 17, 19, 21],
  venues: ['Campo Municipal 1', 'Campo Municipal 2', 'La Estación'],
  currentRound: 12,
  daysUntilCurrentRound: 0,
};

export const SEVEN_A_SIDE: LeagueDefinition = {
  details: {
    ...SHARED_DETAILS,
    name: 'Fútbol 7 Aljarafe',
    city: 'Mairena del Aljarafe',
    halfLengthMinutes: 25,
    yellowsForSuspension: 3,
  },
  teams: [
    defineTeam(
      'Club Deportivo Veteranos de San Sebastián de los Reyes',
      '#FFFFFF',
      '#1B1B1B',
      'plain',
    ),
    defineTeam('Los Canarios', '#FBC02D', '#1F5FD6', 'plain'),
    { name: 'Peña El Tapón' },
    { name: 'Rayo Tomares' },
    { name: 'Bar Manolo FC' },
    { name: 'Dínamo Bormujos' },
    { name: 'Recre Gelves' },
  ],
  shirtNumbers: [1, 2, 4, 5, 7, 8, 9, 10, 11, 14],
  venues: ['Polideportivo Cavaleri', 'Ciudad Expo'],
  currentRound: 5,
  daysUntilCurrentRound: 1,
};

export const PRIVATE_LEAGUE: LeagueDefinition = {
  details: {
    ...SHARED_DETAILS,
    name: 'Copa de Empresas',
    city: 'Córdoba',
    isPublic: false,
    halfLengthMinutes: 20,
  },
  teams: [
    { name: 'Talleres Luna' },
    { name: 'Hospital Sur' },
    { name: 'Correos' },
    { name: 'La Imprenta' },
  ],
  shirtNumbers: [1, 4, 5, 7, 9, 10, 11, 14],
  venues: ['Pabellón Vista Alegre'],
  currentRound: 3,
  daysUntilCurrentRound: 4,
};

export const CUP: LeagueDefinition = {
  details: { ...SHARED_DETAILS, name: 'Trofeo de la Bahía', city: 'Cádiz', halfLengthMinutes: 25 },
  teams: [
    { name: 'La Caleta' },
    { name: 'Puntales CF' },
    { name: 'Salinas United' },
    { name: 'CD Levante' },
    { name: 'Astilleros' },
    { name: 'Peña La Viña' },
  ],
  shirtNumbers: [1, 4, 5, 7, 9, 10, 11],
  venues: ['Campo del Sur'],
  currentRound: 4,
  daysUntilCurrentRound: 3,
};
