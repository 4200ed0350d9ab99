import { defineNamespace } from '../define-namespace';

export const exportMenu = defineNamespace({
  en: { export: 'Export', xlsx: 'Excel (.xlsx)', csv: 'CSV (.csv)' },
  es: { export: 'Exportar', xlsx: 'Excel (.xlsx)', csv: 'CSV (.csv)' },
});
