import type { MatchReview } from '@league/api';
import { getReportFlagKey, type PlayerFlag } from '@league/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowCard, Section } from '../../../ui';
import { AssignNumberSheet } from './AssignNumberSheet';
import { FlagRow } from './FlagRow';

export function FlagList({ review }: { review: MatchReview }): ReactNode {
  const { t } = useTranslation('review');
  const [flagToAssign, setFlagToAssign] = useState<PlayerFlag | null>(null);
  if (review.flags.length === 0) return null;
  return (
    <Section title={t('flags')}>
      <RowCard>
        {review.flags.map((flag) => (
          <FlagRow
            key={getReportFlagKey(flag)}
            match={review}
            flag={flag}
            trailing={
              flag.type === 'unknown_number' && (
                <Button
                  size="small"
                  variant="subtle"
                  label={t('assign.action')}
                  onPress={() => setFlagToAssign(flag)}
                />
              )
            }
          />
        ))}
      </RowCard>
      {flagToAssign && (
        <AssignNumberSheet
          review={review}
          flag={flagToAssign}
          onClose={() => setFlagToAssign(null)}
        />
      )}
    </Section>
  );
}
