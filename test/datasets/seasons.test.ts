import { expect, test } from 'vitest';
import { enterAndConfirmResult, scheduleMatch } from '../support/match-fixtures';
import { getStandingsRows } from '../support/standings-fixtures';
import { createTestApp } from '../support/test-app';
import { listDatasets } from './dataset-files';
import { createDatasetLeague, parseExpectedStandingsRow } from './dataset-league';

const datasets = listDatasets('standings');
const app = datasets.length > 0 && (await createTestApp());

test.each(datasets)('$name: the results give the published table', async ({ rules, readRows }) => {
  const resultRows = readRows('results.csv');
  const { league, teams } = await createDatasetLeague(app, rules, resultRows);

  for (const row of resultRows) {
    const match = await scheduleMatch(league, teams[row.home], teams[row.away], {
      round: Number(row.round),
      kickoffAt: `${row.date}T12:00:00Z`,
    });
    await enterAndConfirmResult(match, Number(row.home_score), Number(row.away_score));
  }

  const expectedRows = readRows('expected.csv').map(parseExpectedStandingsRow);
  expect(await getStandingsRows(league)).toMatchObject(expectedRows);
});
