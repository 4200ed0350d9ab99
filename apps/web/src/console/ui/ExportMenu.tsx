import type { ExportFormat, ExportTable } from '@league/spreadsheet';
import { Button, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Download, FileSpreadsheet, FileText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../shell/league-context';
import { useToast } from './use-toast';

// Safari reads an object URL some time after the click.
const OBJECT_URL_LIFETIME_MS = 60_000;
const FORMATS = [
  { format: 'xlsx', icon: FileSpreadsheet },
  { format: 'csv', icon: FileText },
] as const;

interface ExportSource {
  title: string;
  /** Called on each download. A date is best written as YYYY-MM-DD, which imports unasked. */
  loadTable(): ExportTable | Promise<ExportTable>;
}

interface ExportMenuProps {
  sources: ExportSource[];
  /** Precedes the title in a file's name; the league's name by default. */
  fileNamePrefix?: string;
  /** Replaces "Export". */
  label?: string;
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** Offers each table of a page or section as XLSX and as CSV. */
export function ExportMenu({ sources, fileNamePrefix, label }: ExportMenuProps): ReactNode {
  const { t } = useTranslation('exportMenu');
  const league = useLeague();
  const download = useMutation({
    async mutationFn({ source, format }: { source: ExportSource; format: ExportFormat }) {
      const [{ exportTable }, table] = await Promise.all([
        import('@league/spreadsheet'),
        source.loadTable(),
      ]);
      const fileName = `${fileNamePrefix ?? league.name} - ${source.title}.${format}`;
      downloadBlob(await exportTable(table, format), fileName);
    },
    onError: useToast().showErrorToast,
  });
  return (
    <Menu>
      <Menu.Target>
        <Button variant="default" leftSection={<Download size={16} />} loading={download.isPending}>
          {label ?? t('export')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown miw={180}>
        {sources.map((source) => (
          <div key={source.title} role="group" aria-label={source.title}>
            <Menu.Label>{source.title}</Menu.Label>
            {FORMATS.map(({ format, icon: Icon }) => (
              <Menu.Item
                key={format}
                leftSection={<Icon size={16} />}
                onClick={() => download.mutate({ source, format })}
              >
                {t(format)}
              </Menu.Item>
            ))}
          </div>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
