import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/universal';
import { expect, test } from 'vitest';
import { exportTable, parseRosterFile } from './index';

test.each(['=SUM(A1)', '+34 600', '-1+1', '@home', '=A1\nB'])(
  'escapes %j in CSV so that it stays text',
  async (name) => {
    const blob = await exportTable({ header: ['Name'], rows: [[name]] }, 'csv');

    expect(await blob.text()).toContain(`"'${name}"`);
  },
);

test('writes a negative number to CSV without an escape', async () => {
  const blob = await exportTable({ header: ['Team', 'GD'], rows: [['Norte', -3]] }, 'csv');

  expect(await blob.text()).toContain('Norte,-3\r\n');
});

test('starts a CSV file with a UTF-8 byte order mark', async () => {
  const blob = await exportTable({ header: ['Muñoz'], rows: [] }, 'csv');

  expect([...new Uint8Array(await blob.arrayBuffer()).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('keeps the type of each cell in XLSX', async () => {
  const rows = [['09', null, -3, 12.5]];

  const blob = await exportTable({ header: ['A', 'B', 'C', 'D'], rows }, 'xlsx');

  expect((await readSheet(blob)).slice(1)).toEqual(rows);
});

test('writes no formula to XLSX', async () => {
  const blob = await exportTable({ header: ['Name'], rows: [['=SUM(A1)']] }, 'xlsx');

  const parts = unzipSync(new Uint8Array(await blob.arrayBuffer()));
  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});

test.each(['csv', 'xlsx'])('imports its own %s export unchanged', async (format) => {
  const table = {
    header: ['Team', 'Number', 'Player'],
    rows: [['=SUM(A1)', 9, 'Muñoz, "Pepe"; Jr']],
  };
  const blob = await exportTable(table, format);

  const { rows } = await parseRosterFile(await blob.arrayBuffer(), { fileName: `a.${format}` });

  expect(rows).toMatchObject([
    { teamName: '=SUM(A1)', shirtNumber: 9, displayName: 'Muñoz, "Pepe"; Jr' },
  ]);
});
