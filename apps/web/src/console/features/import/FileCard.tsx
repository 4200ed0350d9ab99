import type { ImportError, ParsedFile } from '@league/spreadsheet';
import { Box, Button, Divider, Group, Paper, Text, ThemeIcon } from '@mantine/core';
import { CircleAlert, FileSpreadsheet } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { ColumnMapper, type LayoutOptions } from './ColumnMapper';
import { isFileError, isRowError } from './error-kinds';

interface FileCardProps<Field extends string> {
  fileName: string;
  parsed: ParsedFile<Field, unknown>;
  fields: { name: Field; label: string }[];
  options: LayoutOptions<Field>;
  otherKindButton: ReactNode;
  onOptionsChange(options: LayoutOptions<Field>): void;
  onCancel(): void;
}

function FileErrorBanner({
  errors,
  otherKindButton,
}: {
  errors: ImportError[];
  otherKindButton: ReactNode;
}): ReactNode {
  const { t } = useTranslation('importProblems');
  const error = errors.find(isFileError);
  if (!error) return null;
  const lacksColumns = error.code === 'missing_columns';
  return (
    <Banner
      color={lacksColumns ? 'yellow' : 'red'}
      icon={CircleAlert}
      action={lacksColumns && otherKindButton}
    >
      {t(error.code, { rowNumber: error.rowNumber })}
    </Banner>
  );
}

export function FileCard<Field extends string>({
  fileName,
  parsed: { rows, errors, layout },
  otherKindButton,
  onCancel,
  ...mapperProps
}: FileCardProps<Field>): ReactNode {
  const { t } = useTranslation('imports');
  const rowCount = rows.length + errors.filter(isRowError).length;
  return (
    <>
      <FileErrorBanner errors={errors} otherKindButton={otherKindButton} />
      <Paper p="md">
        <Group gap="sm">
          <Group gap="sm" wrap="nowrap" flex="1 1 200px" miw={0}>
            <ThemeIcon variant="light" size={44}>
              <FileSpreadsheet size={22} />
            </ThemeIcon>
            <Box miw={0}>
              <Text fw={600} truncate>
                {fileName}
              </Text>
              {rowCount > 0 && (
                <Text size="sm" c="dimmed">
                  {t('source.rowCount', { count: rowCount })}
                </Text>
              )}
            </Box>
          </Group>
          <Button variant="default" onClick={onCancel}>
            {t('source.change')}
          </Button>
        </Group>
        {layout && (
          <>
            <Divider my="sm" color="var(--color-border)" />
            <ColumnMapper
              {...mapperProps}
              layout={layout}
              isInitiallyExpanded={errors.some(isFileError)}
            />
          </>
        )}
      </Paper>
    </>
  );
}
