import type { InvitePreview } from '@league/api';
import { joinDetails } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Crest, KitGradient, Row, Text } from '../../ui';

const LONG_NAME_LENGTH = 30;

export function InviteTeamCard({ invite }: { invite: InvitePreview }): ReactNode {
  const { t } = useTranslation('join');
  const { team, league, isForCaptain } = invite;
  return (
    <KitGradient kit={team.kit} variant="card">
      <Row gap={12} padding={16}>
        <Crest team={team} size={64} isOnKit />
        <Column grow gap={2}>
          <Text variant="caption" color="onKit" maxFontSizeMultiplier={1.3}>
            {t(isForCaptain ? 'invitedAsCaptain' : 'invited')}
          </Text>
          <Text
            role="heading"
            variant="title"
            size={team.name.length > LONG_NAME_LENGTH ? 22 : 30}
            color="onKit"
          >
            {team.name}
          </Text>
          <Text variant="caption" weight="medium" color="onKit" maxFontSizeMultiplier={1.3}>
            {joinDetails(league.name, league.season)}
          </Text>
        </Column>
      </Row>
    </KitGradient>
  );
}
