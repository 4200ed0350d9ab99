import type { MatchReview } from '@league/api';
import { getReportFlagKey, type PlayerFlag } from '@league/domain';
import { formatReportFlag } from '@league/locales';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, ListRow, RowCard, Section } from '../../../ui';
import { AssignNumberSheet } from './AssignNumberSheet';

export function FlagList({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation('review');
  const [flagToAssign, setFlagToAssign] = useState<PlayerFlag | null>(null);
  if (review.flags.length === 0) return null;
  return (
    <Section title={t('flags')}>
      <RowCard>
        {review.flags.map((flag) => (
          <ListRow
            key={getReportFlagKey(flag)}
            leading={
              <Icon icon={Flag} color={flag.type === 'unknown_number' ? 'warning' : 'danger'} />
            }
            title={formatReportFlag(i18n, flag, review)}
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
