import { Pagination, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, type Column } from '../../ui/DataTable';

export interface FileRow {
  sheetName: string | null;
  rowNumber: number | null;
}

interface FileRowTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  pageSize: number;
  hasSeveralSheets: boolean;
  rowNumberVisibleFrom?: Column<Row>['visibleFrom'];
}

export function formatRowLocation(
  { sheetName, rowNumber }: FileRow,
  hasSeveralSheets: boolean,
): string | number | null {
  return hasSeveralSheets ? `${sheetName} · ${rowNumber}` : rowNumber;
}

/** A paged table whose first column says where in the file each row is. */
export function FileRowTable<Row extends FileRow>({
  label,
  columns,
  rows,
  pageSize,
  hasSeveralSheets,
  rowNumberVisibleFrom,
}: FileRowTableProps<Row>): ReactNode {
  const { t } = useTranslation('imports');
  const [selectedPage, setSelectedPage] = useState(1);
  const pageCount = Math.ceil(rows.length / pageSize);
  const page = Math.min(selectedPage, pageCount);
  const locationColumn: Column<Row> = {
    header: t('preview.row'),
    width: hasSeveralSheets ? 140 : 56,
    visibleFrom: rowNumberVisibleFrom,
    renderCell: (row) => (
      <Text size="sm" c="dimmed">
        {formatRowLocation(row, hasSeveralSheets)}
      </Text>
    ),
  };
  return (
    <>
      <DataTable
        label={label}
        columns={[locationColumn, ...columns]}
        rows={rows.slice((page - 1) * pageSize, page * pageSize)}
        getRowKey={(row) => `${row.sheetName} ${row.rowNumber}`}
      />
      {pageCount > 1 && (
        <Pagination
          mx="auto"
          withControls={false}
          vars={() => ({ root: { '--pagination-active-color': 'var(--color-on-primary)' } })}
          total={pageCount}
          value={page}
          onChange={setSelectedPage}
          getItemProps={(item) => ({
            'aria-label': t('preview.page', { table: label, page: item }),
          })}
        />
      )}
    </>
  );
}
