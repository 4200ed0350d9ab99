import type { RefereeMatch } from '@league/api';
import type { ReportFlag } from '@league/domain';
import { formatReportFlag } from '@league/locales';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow } from '../../../ui';

interface FlagRowProps {
  match: RefereeMatch;
  flag: ReportFlag;
  trailing?: ReactNode;
}

export function FlagRow({ match, flag, trailing }: FlagRowProps): ReactNode {
  const { i18n } = useTranslation();
  return (
    <ListRow
      leading={<Icon icon={Flag} color={flag.type === 'unknown_number' ? 'warning' : 'danger'} />}
      title={formatReportFlag(i18n, flag, match)}
      trailing={trailing}
    />
  );
}
