import type { MatchReview } from '@league/api';
import { hasMatchStarted, listOrganizerActions } from '@league/domain';
import { formatMatchName, formatRoundName, joinDetails } from '@league/locales';
import { Button, Menu } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { Check, ChevronDown, Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackLink } from '../../../ui/links';
import { PageHeader } from '../../../ui/PageHeader';
import { ActionMenuItem } from '../actions/ActionMenuItem';
import { useMatchActions } from '../actions/use-match-actions';
import { MatchExportMenu } from './MatchExportMenu';
import { Scoreboard } from './Scoreboard';

interface MatchHeaderProps {
  review: MatchReview;
  /** A confirmation would leave them out. */
  hasUnsavedChanges: boolean;
}

export function MatchHeader({ review, hasUnsavedChanges }: MatchHeaderProps): ReactNode {
  const { t, i18n } = useTranslation(['results', 'matchSheet', 'review', 'common']);
  const navigate = useNavigate();
  const { startAction, getPendingAction, modal } = useMatchActions();
  const params = { leagueId: review.league.id, matchId: review.id };
  const actions = listOrganizerActions(review);
  const scoreAction = actions.includes('edit_score') ? 'edit_score' : 'enter_result';
  const menuActions = actions.filter((action) => action !== 'confirm' && action !== scoreAction);

  return (
    <>
      <BackLink to="/leagues/$leagueId/results" params={params} search={{ round: review.round }}>
        {joinDetails(t('title'), formatRoundName(i18n, review))}
      </BackLink>
      <PageHeader title={formatMatchName(i18n, review)}>
        {hasMatchStarted(review.status) && <MatchExportMenu review={review} />}
        <Menu>
          <Menu.Target>
            <Button variant="default" leftSection={<Printer size={16} />}>
              {t('matchSheet:print')}
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            <Menu.Item
              onClick={() =>
                void navigate({ to: '/leagues/$leagueId/matches/$matchId/sheet', params })
              }
            >
              {t('matchSheet:sheet')}
            </Menu.Item>
            <Menu.Item
              disabled={!hasMatchStarted(review.status)}
              onClick={() =>
                void navigate({ to: '/leagues/$leagueId/matches/$matchId/report', params })
              }
            >
              {t('review:title')}
            </Menu.Item>
          </Menu.Dropdown>
        </Menu>
        <Menu>
          <Menu.Target>
            <Button variant="default" rightSection={<ChevronDown size={16} />}>
              {t('common:more')}
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            {menuActions.map((action) => (
              <ActionMenuItem
                key={action}
                action={action}
                onClick={() => startAction(review, action)}
              />
            ))}
          </Menu.Dropdown>
        </Menu>
        <Button
          variant={scoreAction === 'edit_score' ? 'default' : 'filled'}
          onClick={() => startAction(review, scoreAction)}
        >
          {t(`action.${scoreAction}`)}
        </Button>
        {actions.includes('confirm') && (
          <Button
            leftSection={<Check size={16} />}
            disabled={hasUnsavedChanges}
            loading={getPendingAction(review) === 'confirm'}
            onClick={() => startAction(review, 'confirm')}
          >
            {t('action.confirm')}
          </Button>
        )}
      </PageHeader>
      <Scoreboard review={review} />
      {modal}
    </>
  );
}
