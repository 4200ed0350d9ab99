import { joinDetails } from '@league/locales';
import type { ColumnMapping, FileLayout, ParseOptions } from '@league/spreadsheet';
import { Button, Checkbox, Group, NativeSelect, SimpleGrid, Stack, Text } from '@mantine/core';
import { Check } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export type LayoutOptions<Field extends string> = Omit<ParseOptions<Field>, 'fileName'>;

interface ColumnMapperProps<Field extends string> {
  layout: FileLayout<Field>;
  fields: { name: Field; label: string }[];
  options: LayoutOptions<Field>;
  /** Receives only the options that change. */
  onOptionsChange(options: LayoutOptions<Field>): void;
}

function useColumnNames(layout: FileLayout<string>): string[] {
  const { t } = useTranslation('imports');
  return layout.columns.map(
    ({ header, index }) => header || t('columns.numbered', { number: index + 1 }),
  );
}

function ColumnForm<Field extends string>({
  layout,
  fields,
  options,
  onOptionsChange,
}: ColumnMapperProps<Field>): ReactNode {
  const { t } = useTranslation('imports');
  const columnNames = useColumnNames(layout);
  const columnChoices = layout.columns.map(({ index, values }) => ({
    value: String(index),
    label: joinDetails(columnNames[index], values[0]),
  }));

  function mapField(field: Field, value: string): void {
    const columnMapping: ColumnMapping<Field> = { ...options.columnMapping };
    columnMapping[field] = value === '' ? null : Number(value);
    onOptionsChange({ columnMapping });
  }

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2, md: 3, lg: 4 }} verticalSpacing="sm">
        {fields.map(({ name, label }) => (
          <NativeSelect
            key={name}
            label={label}
            data={[{ value: '', label: t('columns.unused') }, ...columnChoices]}
            value={layout.columnIndexes[name] ?? ''}
            onChange={(event) => mapField(name, event.currentTarget.value)}
          />
        ))}
      </SimpleGrid>
      <Checkbox
        label={t('columns.hasHeaderRow')}
        checked={options.hasHeaderRow ?? layout.hasHeaderRow}
        onChange={(event) => onOptionsChange({ hasHeaderRow: event.currentTarget.checked })}
      />
    </>
  );
}

export function ColumnMapper<Field extends string>({
  isInitiallyExpanded,
  ...props
}: ColumnMapperProps<Field> & { isInitiallyExpanded: boolean }): ReactNode {
  const { t } = useTranslation('imports');
  const { layout, fields, options, onOptionsChange } = props;
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const columnNames = useColumnNames(layout);
  const recognizedFields = fields.flatMap(({ name, label }) => {
    const index = layout.columnIndexes[name];
    return index === undefined ? [] : { label, columnName: columnNames[index] };
  });

  return (
    <Stack gap="sm">
      {layout.sheetNames.length > 1 && (
        <NativeSelect
          label={t('columns.sheet')}
          maw={320}
          data={[{ value: '', label: t('columns.allSheets') }, ...layout.sheetNames]}
          value={options.sheetName ?? ''}
          onChange={(event) =>
            onOptionsChange({
              sheetName: event.currentTarget.value || undefined,
              columnMapping: {},
            })
          }
        />
      )}
      <Group gap="xs" justify="space-between">
        <Group role="group" aria-label={t('columns.title')} gap="6px 18px" flex="1 1 260px" miw={0}>
          {recognizedFields.map(({ label, columnName }) => (
            <Group key={label} gap={5} wrap="nowrap" maw="100%">
              <Check size={16} color="var(--color-primary)" />
              <Text size="sm" fw={600}>
                {label}
              </Text>
              {columnName !== label && (
                <Text size="sm" c="dimmed" truncate>
                  {columnName}
                </Text>
              )}
            </Group>
          ))}
        </Group>
        <Button
          variant="light"
          size="xs"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {t(isExpanded ? 'columns.hide' : 'columns.change')}
        </Button>
      </Group>
      {isExpanded && <ColumnForm {...props} />}
    </Stack>
  );
}
