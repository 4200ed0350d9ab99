import { chooseImportFile } from '../support/browser/import-page';
import {
  createMatchFixture,
  enterAndConfirmResult,
  scheduleMatch,
} from '../support/match-fixtures';
import { captureWeb, failRequests, holdRequests } from './support/capture-screen';

const MATCH_LINES = [
  'Liga del Barrio 2026/27',
  'Jornada;Fecha;Hora;Campo;Local;Resultado;Visitante',
  '1;12/09/2026;10:00;Campo Municipal 1;ATLETICO RIBERA;2-1;Unión Norte',
  '1;13/09/2026;;La Cañada;El Faro;12-10;Club Deportivo Veteranos de San Sebastián de los Reyes',
  '2;19/09/2026;12:00;La Cañada;Unión Norte;;Atlético Ribera',
  '3;26/09/2026;16:30;Campo Municipal 1;Unión Norte;Aplazado;El Faro',
  '3;31/09/2026;16:30;Campo Municipal 1;Atlético Ribera;;El Faro',
  '4;03/10/2026;10:00;Campo Municipal 1;El Faro;02-ene;Unión Norte',
  '5;10/10/2026;10:00;La Cañada;El Faro;3-0 W.O.;Atlético Ribera',
  '6;17/10/2026;10:00;La Cañada;El Faro;W.O.;Unión Norte',
];
const ROSTER_LINES = [
  'Equipo,Nombre,Apellidos,Dorsal',
  'Atlético Ribera,Diego,Salas,19',
  'Atlético Ribera,Iván,Muñoz de la Peña,',
  'Unión Norte,Sam,Okafor,10',
  'Unión Norte,Marc,Vila,11',
  'El Faro,Nico,Vidal,1',
  'Unión Norte C.F.,Edu,Cano,2',
];
const TEAMS_ONLY_LINES = ['Home,Away', 'Atlético Ribera,El Faro', 'El Faro,Unión Norte'];

function captureImport(state, { lines, kind = 'matches', act, hasVariants, ...options }) {
  captureWeb(
    'import',
    state,
    async ({ app }) => {
      const match = await createMatchFixture(app, {}, { kickoffAt: '2026-09-12T08:00:00Z' });
      const { league, home, away } = match;
      await enterAndConfirmResult(match, 1, 1);
      await scheduleMatch(league, away, home, { round: 2, kickoffAt: '2026-09-20T08:00:00Z' });
      return {
        ...options,
        user: league.organizer,
        path: `/console/leagues/${league.id}/import?kind=${kind}`,
        async act(page) {
          await page.getByRole('table').waitFor();
          if (lines) await chooseImportFile(page, lines);
          await act?.(page);
        },
      };
    },
    { hasVariants },
  );
}

function applyUntil(expectedText) {
  return async (page) => {
    await page.getByRole('button', { name: 'Import 2 rows' }).click();
    await page.getByText(expectedText).waitFor();
  };
}

captureImport('source', { hasVariants: true });
captureImport('match preview', { lines: MATCH_LINES, hasVariants: true });
captureImport('roster preview', { lines: ROSTER_LINES, kind: 'roster', hasVariants: true });
captureImport('long roster', {
  lines: [
    'Team,Player',
    ...Array.from({ length: 400 }, (_, index) => `Club ${index % 20},Player ${index}`),
  ],
  kind: 'roster',
  colorScheme: 'dark',
});
captureImport('team question', { lines: ['Muñoz;9'], kind: 'roster' });
captureImport('unknown columns', { lines: ['Heim,Gast,Ergebnis', 'Ribera,Norte,2:1'] });
captureImport('unreadable file', { lines: ['\0'] });
captureImport('date questions', {
  lines: ['Date,Home,Away', '07/01,Ribera,Norte'],
  act: (page) => page.getByRole('radio', { name: 'Day first' }).check(),
});
captureImport('reading', {
  lines: MATCH_LINES,
  isLoading: true,
  beforeOpen: holdRequests('**/parse-worker*'),
  act: (page) => page.getByText('Reading the file…').waitFor(),
});
captureImport('checking', {
  lines: MATCH_LINES,
  isLoading: true,
  beforeOpen: holdRequests('**/imports/matches/preview'),
  act: (page) => page.getByText('Step 2 of 3').waitFor(),
});
captureImport('check failed', {
  lines: MATCH_LINES,
  beforeOpen: failRequests('**/imports/matches/preview'),
});
captureImport('applying', {
  lines: TEAMS_ONLY_LINES,
  beforeOpen: holdRequests('**/imports/matches'),
  act: applyUntil('Saving 2 rows…'),
});
captureImport('failed', {
  lines: TEAMS_ONLY_LINES,
  beforeOpen: failRequests('**/imports/matches'),
  act: applyUntil('Something went wrong'),
});
captureImport('summary', { lines: TEAMS_ONLY_LINES, act: applyUntil('Import complete') });
