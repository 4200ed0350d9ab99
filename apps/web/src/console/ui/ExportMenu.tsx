import type { ExportFormat, ExportTable } from '@league/spreadsheet';
import { Button, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Download, FileSpreadsheet, FileText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './use-toast';

// Safari reads an object URL some time after the click.
const OBJECT_URL_LIFETIME_MS = 60_000;

interface ExportMenuProps {
  /** Without an extension. */
  fileName: string;
  /** Called on each download. A date is best written as YYYY-MM-DD, which imports unasked. */
  loadTable(): ExportTable | Promise<ExportTable>;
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

export function ExportMenu({ fileName, loadTable, label }: ExportMenuProps): ReactNode {
  const { t } = useTranslation('exportMenu');
  const download = useMutation({
    async mutationFn(format: ExportFormat) {
      const [{ exportTable }, table] = await Promise.all([
        import('@league/spreadsheet'),
        loadTable(),
      ]);
      downloadBlob(await exportTable(table, format), `${fileName}.${format}`);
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
      <Menu.Dropdown>
        <Menu.Item
          leftSection={<FileSpreadsheet size={16} />}
          onClick={() => download.mutate('xlsx')}
        >
          {t('xlsx')}
        </Menu.Item>
        <Menu.Item leftSection={<FileText size={16} />} onClick={() => download.mutate('csv')}>
          {t('csv')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
