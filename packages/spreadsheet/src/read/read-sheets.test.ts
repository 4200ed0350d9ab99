import { LIMITS } from '@league/domain';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/universal';
import { parseMatchFile, parseRosterFile } from '../index';

const options = { fileName: 'league.xlsx' };
const matchRows = [
  ['Home', 'Away'],
  ['Ribera', 'Norte'],
];

async function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
}

async function getErrorCodes(bytes) {
  return (await parseMatchFile(bytes, options)).errors.map((error) => error.code);
}

function createCsv(rowCount) {
  return Buffer.from(`Home,Away\n${'Ribera,Norte\n'.repeat(rowCount)}`);
}

test('reads cells formatted as a date and as a time', async () => {
  const date = { value: 46029, format: 'dd/mm/yyyy' };
  const time = { value: 0.8333333333, format: 'hh:mm' };
  const bytes = await createWorkbook({
    Sheet1: [
      ['Date', 'Time', 'Home', 'Away'],
      [date, time, 'Ribera', 'Norte'],
    ],
  });

  const { rows } = await parseMatchFile(bytes, options);

  expect(rows).toMatchObject([{ date: '2026-01-07', time: '20:00' }]);
});

test('reads a sheet per round and skips sheets without matches', async () => {
  const bytes = await createWorkbook({
    Tabla: [
      ['Equipo', 'Puntos'],
      ['Ribera', 3],
    ],
    'Jornada 1': matchRows,
    'Jornada 2': matchRows,
  });

  const { rows } = await parseMatchFile(bytes, options);

  expect(rows.map((row) => row.round)).toEqual([1, 2]);
});

test('reads only the sheet that sheetName selects', async () => {
  const bytes = await createWorkbook({ Primera: matchRows, Segunda: matchRows });

  const { rows } = await parseMatchFile(bytes, { ...options, sheetName: 'Segunda' });

  expect(rows).toMatchObject([{ sheetName: 'Segunda' }]);
});

test('takes team names from a sheet per team', async () => {
  const rosterRows = [
    ['Dorsal', 'Nombre'],
    [9, 'Ana'],
  ];
  const bytes = await createWorkbook({ Ribera: rosterRows, Norte: rosterRows });

  const { rows } = await parseRosterFile(bytes, options);

  expect(rows.map((row) => row.teamName)).toEqual(['Ribera', 'Norte']);
});

test('accepts 10,000 rows', async () => {
  expect(await getErrorCodes(createCsv(10_000))).toEqual([]);
});

test.each([10_001, 300_000])('refuses %i rows', async (rowCount) => {
  expect(await getErrorCodes(createCsv(rowCount))).toEqual(['too_many_rows']);
});

test('refuses a file over 5 MB', async () => {
  const bytes = new Uint8Array(LIMITS.spreadsheetBytes + 1);

  expect(await getErrorCodes(bytes)).toEqual(['file_too_large']);
});

test('refuses an archive that inflates to more than 50 MB', async () => {
  const bytes = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(60_000_000) }, { level: 1 });

  expect(await getErrorCodes(bytes)).toEqual(['file_too_large']);
});

test.each([
  ['XFD9000', 'file_too_large'],
  ['B1048576', 'too_many_rows'],
])('refuses a small workbook with a value in cell %s', async (address, expectedCode) => {
  const parts = unzipSync(await createWorkbook({ Sheet1: matchRows }));
  const path = 'xl/worksheets/sheet1.xml';
  parts[path] = strToU8(strFromU8(parts[path]).replace('r="B2"', `r="${address}"`));

  expect(await getErrorCodes(zipSync(parts))).toEqual([expectedCode]);
});

test('refuses a truncated workbook', async () => {
  const bytes = await createWorkbook({ Sheet1: matchRows });

  expect(await getErrorCodes(bytes.slice(0, 600))).toEqual(['unreadable_file']);
});

test('refuses a binary file', async () => {
  const bytes = Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0, 0);

  expect(await getErrorCodes(bytes)).toEqual(['unreadable_file']);
});
