import { computeReportFlags, getReportFlagKey } from '@league/domain';
import { formatReportFlag } from '@league/locales';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalMatch } from '../../../sync/local-match';
import { Icon, ListRow, RowCard, Section } from '../../../ui';
import { OrganizerBanners } from '../OrganizerBanners';
import { OutboxItemGroup } from '../outbox/OutboxItemGroup';

/** Everything unusual about a report: the organizer's changes, refused items and player flags. */
export function ReportFlags({ match }: { match: LocalMatch }): ReactNode {
  const { t, i18n } = useTranslation('matchReport');
  const flags = computeReportFlags(match, match.rosters).filter(({ type }) => type !== 'conflict');
  return (
    <>
      <OrganizerBanners match={match} />
      <OutboxItemGroup match={match} status="failed" />
      {flags.length > 0 && (
        <Section title={t('flags')}>
          <RowCard>
            {flags.map((flag) => (
              <ListRow
                key={getReportFlagKey(flag)}
                leading={<Icon icon={Flag} color="danger" />}
                title={formatReportFlag(i18n, flag, match)}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}
