import { computeReportFlags, getReportFlagKey } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalMatch } from '../../../sync/local-match';
import { RowCard, Section } from '../../../ui';
import { FlagRow } from '../../round/review/FlagRow';
import { OrganizerBanners } from '../OrganizerBanners';
import { OutboxItemGroup } from '../outbox/OutboxItemGroup';

/** Everything unusual about a report: the organizer's changes, refused items and player flags. */
export function ReportFlags({ match }: { match: LocalMatch }): ReactNode {
  const { t } = useTranslation('matchReport');
  const flags = computeReportFlags(match, match.rosters).filter(({ type }) => type !== 'conflict');
  return (
    <>
      <OrganizerBanners match={match} />
      <OutboxItemGroup match={match} status="failed" />
      {flags.length > 0 && (
        <Section title={t('flags')}>
          <RowCard>
            {flags.map((flag) => (
              <FlagRow key={getReportFlagKey(flag)} match={match} flag={flag} />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}
