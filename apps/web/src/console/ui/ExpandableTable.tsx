import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable } from './DataTable';
import { ShowMoreButton } from './ShowMoreButton';

const COLLAPSED_ROW_COUNT = 8;

/** A DataTable that shows its first rows until the reader asks for all. */
export function ExpandableTable<Row>({
  rows,
  ...props
}: ComponentProps<typeof DataTable<Row>>): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <DataTable rows={visibleRows} {...props} />
      {visibleRows.length < rows.length && (
        <ShowMoreButton
          label={`${t('seeAll')} (${rows.length})`}
          onClick={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
