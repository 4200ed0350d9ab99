import type { InvitePreview } from '@league/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Crest, KitGradient, Row, Text } from '../../ui';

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
          <Text role="heading" variant="title" size={30} color="onKit">
            {team.name}
          </Text>
          <Text variant="caption" weight="medium" color="onKit" maxFontSizeMultiplier={1.3}>
            {`${league.name} · ${league.city} · ${league.season}`}
          </Text>
        </Column>
      </Row>
    </KitGradient>
  );
}
