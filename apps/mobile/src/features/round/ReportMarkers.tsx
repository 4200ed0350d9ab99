import type { OrganizerMatch } from '@league/api';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventIcon, Icon, Row, Text } from '../../ui';

function Marker({
  label,
  count,
  children,
}: {
  label: string;
  count?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Row accessible role="img" aria-label={label} gap={2}>
      {children}
      {count !== undefined && (
        <Text variant="caption" color="textMuted">
          {count}
        </Text>
      )}
    </Row>
  );
}

/** Red cards, flags and the referee's note, as siblings for a Row. */
export function ReportMarkers({ match }: { match: OrganizerMatch }): ReactNode {
  const { t } = useTranslation('results');
  const { redCardCount } = match;
  const flagCount = match.flags.filter((flag) => flag.type !== 'conflict').length;
  return (
    <>
      {redCardCount > 0 && (
        <Marker label={t('redCards', { count: redCardCount })} count={redCardCount}>
          <EventIcon type="red" size={14} />
        </Marker>
      )}
      {flagCount > 0 && (
        <Marker label={t('flags', { count: flagCount })} count={flagCount}>
          <Icon icon={Flag} size={14} color="warning" />
        </Marker>
      )}
      {match.report.notes !== '' && (
        <Marker label={t('hasNotes')}>
          <Icon icon={MessageSquareText} size={14} color="textMuted" />
        </Marker>
      )}
    </>
  );
}
