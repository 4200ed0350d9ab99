import type { LeagueRound } from '@league/api';
import { formatDate, formatRoundName } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Flex';
import { GRID_GAP, useGridCellWidth } from '../layout/use-grid-cell-width';

const MIN_NUMBER_CELL_WIDTH = 62;
const MIN_NAME_CELL_WIDTH = 140;

interface RoundCellProps {
  round: LeagueRound;
  timeZone: string;
  isSelected: boolean;
  isCurrent: boolean;
  onPress(): void;
}

function RoundCell({ round, timeZone, isSelected, isCurrent, onPress }: RoundCellProps): ReactNode {
  const { t, i18n } = useTranslation('league');
  const width = useGridCellWidth(round.knockout ? MIN_NAME_CELL_WIDTH : MIN_NUMBER_CELL_WIDTH);
  const name = formatRoundName(i18n, round);
  const detail = isCurrent
    ? t('matches.currentRound')
    : formatDate(round.firstKickoffAt, 'dayMonth', { language: i18n.language, timeZone });
  const isConfirmed = round.confirmedCount === round.matchCount;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={name}
      accessibilityHint={detail}
      style={[
        styles.cell,
        isConfirmed && styles.confirmedCell,
        isCurrent && styles.currentCell,
        isSelected && styles.selectedCell,
        { width },
      ]}
      onPress={onPress}
    >
      <Text variant="numeral" color={isSelected ? 'onPrimary' : 'text'} align="center">
        {round.knockout ? name : round.round}
      </Text>
      <Text variant="micro" color={isSelected ? 'onPrimary' : 'textMuted'} align="center">
        {detail}
      </Text>
    </Touchable>
  );
}

interface RoundGridProps {
  rounds: LeagueRound[];
  selectedRoundNumber: number | null;
  currentRoundNumber?: number | null;
  timeZone: string;
  onSelect(roundNumber: number): void;
}

/** Every round of a league, for a Sheet. A round whose results are all confirmed is tinted. */
export function RoundGrid({
  rounds,
  selectedRoundNumber,
  currentRoundNumber,
  timeZone,
  onSelect,
}: RoundGridProps): ReactNode {
  return (
    <Row role="radiogroup" wrap gap={GRID_GAP} align="stretch">
      {rounds.map((round) => (
        <RoundCell
          key={round.round}
          round={round}
          timeZone={timeZone}
          isSelected={round.round === selectedRoundNumber}
          isCurrent={round.round === currentRoundNumber}
          onPress={() => onSelect(round.round)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: {
    justifyContent: 'center',
    minHeight: theme.touchTarget + 8,
    paddingVertical: 6,
    borderRadius: theme.radii.control,
    borderWidth: Math.max(1, theme.outlineWidth),
    borderColor: theme.colors.border,
  },
  confirmedCell: {
    backgroundColor: theme.colors.primarySubtle,
    borderColor: theme.isHighContrast ? theme.colors.border : theme.colors.primarySubtle,
  },
  currentCell: { borderColor: theme.colors.primary },
  selectedCell: { backgroundColor: theme.colors.primary, borderColor: theme.colors.primary },
}));
