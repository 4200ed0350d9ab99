import type { OrganizerMatch } from '@league/api';
import { getOrganizerStatus } from '@league/domain';
import { formatOrganizerStatus } from '@league/locales';
import { ORGANIZER_STATUS_TONES } from '@league/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui';

export function StatusBadge({ match }: { match: OrganizerMatch }): ReactNode {
  const { i18n } = useTranslation();
  const status = getOrganizerStatus(match);
  return (
    <Badge label={formatOrganizerStatus(i18n, status)} tone={ORGANIZER_STATUS_TONES[status]} />
  );
}
