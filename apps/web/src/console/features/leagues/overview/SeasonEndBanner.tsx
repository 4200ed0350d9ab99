import { getPlayoffsEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Trophy } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { Banner } from '../../../ui/Banner';
import { ButtonLink } from '../../../ui/links';
import { NextSeasonModal } from '../../playoffs/NextSeasonModal';

const APPEARANCE = { variant: 'transparent', px: 0 };

/** The next step once every match is confirmed. Renders nothing while a bracket is undecided. */
export function SeasonEndBanner(): ReactNode {
  const { t } = useTranslation(['overview', 'playoffs', 'bracket']);
  const { id: leagueId, nextSeason } = useLeague();
  const playoffs = useApiQuery(getPlayoffsEndpoint, { params: { id: leagueId } }).data;
  const [isModalOpen, modal] = useDisclosure();
  if (!playoffs || playoffs.bracket?.champion === null) return null;

  const champion = playoffs.bracket?.champion;
  const actions = nextSeason ? (
    <ButtonLink {...APPEARANCE} to="/leagues/$leagueId" params={{ leagueId: nextSeason.id }}>
      {t('bracket:nextSeason', nextSeason)}
    </ButtonLink>
  ) : (
    <Group gap="0 24px" justify="flex-end">
      {!champion && (
        <ButtonLink {...APPEARANCE} to="/leagues/$leagueId/playoffs/setup" params={{ leagueId }}>
          {t('playoffs:setup.title')}
        </ButtonLink>
      )}
      <Button {...APPEARANCE} onClick={modal.open}>
        {t('playoffs:nextSeason.action')}
      </Button>
    </Group>
  );
  return (
    <>
      <Banner color="green" icon={Trophy} action={actions}>
        {champion ? t('champion', { name: champion.name }) : t('allConfirmed')}
      </Banner>
      {isModalOpen && <NextSeasonModal isBracketUndecided={false} onClose={modal.close} />}
    </>
  );
}
