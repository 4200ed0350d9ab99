import { Paper, Table, VisuallyHidden, type MantineBreakpoint } from '@mantine/core';
import type { ReactNode } from 'react';

export interface Column<Row> {
  header: string;
  /** Shown instead of `header`, for a header that needs a layout of its own. */
  headerContent?: ReactNode;
  /** For a column of buttons or icons: screen readers still get the header. */
  isHeaderHidden?: boolean;
  /** For a column of numbers or buttons. Its digits are tabular. */
  align?: 'center' | 'right';
  width?: number | string;
  /** Leaves the column out on narrower screens. */
  visibleFrom?: MantineBreakpoint;
  renderCell(row: Row): ReactNode;
}

interface DataTableProps<Row> {
  /** Names the table for screen readers. */
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  getRowKey(row: Row): string;
}

/** A table on a card. What does not fit scrolls sideways, by keyboard too. */
export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
}: DataTableProps<Row>): ReactNode {
  return (
    <Paper tabIndex={0} pos="relative" px={{ base: 8, sm: 0 }} style={{ overflowX: 'auto' }}>
      <Table aria-label={label} horizontalSpacing="min(16px, 1.6vw)">
        <Table.Thead>
          <Table.Tr>
            {columns.map(
              (
                { header, headerContent = header, isHeaderHidden, align, width, visibleFrom },
                index,
              ) => (
                <Table.Th key={index} ta={align} w={width} visibleFrom={visibleFrom}>
                  {isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : headerContent}
                </Table.Th>
              ),
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={getRowKey(row)} h={52}>
              {columns.map(({ align, visibleFrom, renderCell }, index) => (
                <Table.Td
                  key={index}
                  className={align && 'tabular'}
                  ta={align}
                  py={8}
                  visibleFrom={visibleFrom}
                >
                  {renderCell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Paper>
  );
}
