import type { TeamSummary } from '@league/api';
import { LIMITS } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Crest, Row, Stepper, Text } from '../../../ui';

interface ScoreStepperProps {
  team: TeamSummary;
  isShootout: boolean;
  value: number;
  onChange(score: number): void;
}

export function ScoreStepper({ team, isShootout, value, onChange }: ScoreStepperProps): ReactNode {
  const { t } = useTranslation('results');
  const label = t(isShootout ? 'form.shootoutGoals' : 'form.goals', { team: team.name });
  return (
    <Row gap={10}>
      <Crest team={team} size={26} />
      <Column grow>
        <Text weight="semibold" numberOfLines={2}>
          {team.name}
        </Text>
      </Column>
      <Stepper label={label} value={value} max={LIMITS.score} onChange={onChange} />
    </Row>
  );
}
