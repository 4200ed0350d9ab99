import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/services-context';
import type { LocalMatch } from '../../../sync/local-match';
import { BackHeader, IconButton, KitGradient, Row, Scoreboard } from '../../../ui';
import { OutboxButton } from '../outbox/OutboxButton';
import { formatReportText } from './report-text';

export function ReportHeader({ match }: { match: LocalMatch }): ReactNode {
  const { t, i18n } = useTranslation('matchReport');
  const { sharing } = useDevice();
  return (
    <KitGradient variant="header" kit={match.homeTeam.kit} awayKit={match.awayTeam.kit}>
      <BackHeader
        color="onKit"
        title={t('title')}
        actions={
          <IconButton
            icon={Share}
            color="onKit"
            label={t('share')}
            onPress={() => sharing.shareText(formatReportText(i18n, match))}
          />
        }
      />
      <Scoreboard match={match} />
      <Row justify="center">
        <OutboxButton match={match} />
      </Row>
    </KitGradient>
  );
}
