import type { LeagueRound, LeagueSummary } from '@league/api';
import { formatRoundName } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Button, LeagueOptions, Row, Section, Sheet, type ButtonProps } from '../../ui';
import type { RoundSelectionProps } from './RoundHeader';

interface RoundPickerSheetProps extends RoundSelectionProps {
  leagues: LeagueSummary[];
  onSelectLeague(leagueId: string): void;
  onClose(): void;
}

function getRoundVariant(item: LeagueRound, selectedRound: number | null): ButtonProps['variant'] {
  if (item.round === selectedRound) return 'primary';
  return item.confirmedCount === item.matchCount ? 'subtle' : 'outline';
}

export function RoundPickerSheet({
  league,
  leagues,
  round,
  rounds,
  onSelectLeague,
  onSelectRound,
  onClose,
}: RoundPickerSheetProps): ReactNode {
  const { t, i18n } = useTranslation('results');
  return (
    <Sheet title={t('switchTitle')} onClose={onClose}>
      <LeagueOptions
        leagues={leagues}
        selectedId={league.id}
        onSelect={(leagueId) => {
          onSelectLeague(leagueId);
          onClose();
        }}
      />
      {rounds.length > 0 && (
        <Section title={t('round')}>
          <Row wrap gap={8}>
            {rounds.map((item) => (
              <Button
                key={item.round}
                label={item.knockout ? formatRoundName(i18n, item) : String(item.round)}
                aria-label={formatRoundName(i18n, item)}
                variant={getRoundVariant(item, round)}
                style={styles.roundButton}
                onPress={() => {
                  onSelectRound(item.round);
                  onClose();
                }}
              />
            ))}
          </Row>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ roundButton: { minWidth: 64 } });
