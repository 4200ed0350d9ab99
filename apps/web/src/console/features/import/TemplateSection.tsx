import type { ExportCell, MatchField, RosterField } from '@league/spreadsheet';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable } from '../../ui/DataTable';
import { ExportMenu } from '../../ui/ExportMenu';
import { SectionHeader } from '../../ui/PageHeader';
import type { ImportKind } from './import-search';

interface Template {
  fields: (MatchField | RosterField)[];
  rows: ExportCell[][];
}

const TEMPLATES: Record<ImportKind, Template> = {
  matches: {
    fields: [
      'round',
      'date',
      'time',
      'venue',
      'homeTeamName',
      'awayTeamName',
      'homeScore',
      'awayScore',
    ],
    rows: [
      [1, '2027-01-16', '10:00', 'Municipal 1', 'Atlético Ribera', 'Unión Norte', 2, 1],
      [1, '2027-01-16', '12:00', 'Municipal 1', 'El Faro', 'Sporting Sur', 0, 0],
      [2, '2027-01-23', '10:00', 'Municipal 2', 'Unión Norte', 'El Faro', null, null],
    ],
  },
  roster: {
    fields: ['teamName', 'shirtNumber', 'displayName'],
    rows: [
      ['Atlético Ribera', 1, 'Pablo Rey'],
      ['Atlético Ribera', 9, 'Diego Salas'],
      ['Unión Norte', 10, 'Sam Okafor'],
    ],
  },
};

/** A narrow screen hides these, so that the required columns are in view. */
const OPTIONAL_FIELDS: Template['fields'] = ['round', 'date', 'time', 'venue'];

export function TemplateSection({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation('imports');
  const { fields, rows } = TEMPLATES[kind];
  const header = fields.map((field) => t(`field.${field}`));
  return (
    <>
      <SectionHeader title={t('template.title')} subtitle={t(`template.${kind}Hint`)}>
        <ExportMenu
          label={t('template.download')}
          sources={[{ title: t(`template.${kind}FileName`), loadTable: () => ({ header, rows }) }]}
        />
      </SectionHeader>
      <DataTable<ExportCell[]>
        label={t('template.title')}
        rows={rows}
        getRowKey={(row) => row.join()}
        columns={fields.map((field, index) => ({
          header: t(`field.${field}`),
          visibleFrom: OPTIONAL_FIELDS.includes(field) ? 'sm' : undefined,
          renderCell: (row) => (
            <Text size="sm" truncate>
              {row[index]}
            </Text>
          ),
        }))}
      />
    </>
  );
}
