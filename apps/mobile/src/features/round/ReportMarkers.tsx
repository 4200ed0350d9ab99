import type { OrganizerMatch } from '@league/api';
import { listReportMarkers } from '@league/locales';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventIcon, Icon, Row, Text } from '../../ui';

const MARKER_ICONS = {
  redCards: <EventIcon type="red" size={14} />,
  flags: <Icon icon={Flag} size={14} color="warning" />,
  notes: <Icon icon={MessageSquareText} size={14} color="textMuted" />,
};

/** Red cards, flags and the referee's note, as siblings for a Row. */
export function ReportMarkers({ match }: { match: OrganizerMatch }): ReactNode {
  const { i18n } = useTranslation();
  return listReportMarkers(i18n, match).map(({ type, label, count }) => (
    <Row key={type} accessible role="img" aria-label={label} gap={2}>
      {MARKER_ICONS[type]}
      {count !== undefined && (
        <Text variant="caption" color="textMuted">
          {count}
        </Text>
      )}
    </Row>
  ));
}
