import { setGroupsEndpoint, type StandingsTable, type TeamSummary } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { LIMITS } from '@league/domain';
import { formatGroupName } from '@league/locales';
import { Button, Group, Input, NativeSelect, Stack } from '@mantine/core';
import { Shuffle } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeams, useLeague } from '../../shell/league-context';
import { FormModal } from '../../ui/FormModal';
import { TeamLabel } from '../../ui/TeamLabel';
import { useToast } from '../../ui/use-toast';
import { shuffleTeams } from './team-selection';

const GROUP_NAMES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

interface GroupsDraft {
  names: string[];
  nameByTeamId: Record<string, string | undefined>;
}

/** A team in no group starts in the first one. */
function createDraft(tables: StandingsTable[]): GroupsDraft {
  const names = tables.flatMap(({ group }) => group?.name ?? []);
  const entries = tables.flatMap(({ group, rows }) =>
    rows.map(({ teamId }) => [teamId, group?.name ?? names[0]] as const),
  );
  return { names, nameByTeamId: Object.fromEntries(entries) };
}

function distributeTeams(teams: TeamSummary[], names: string[]): GroupsDraft {
  const entries = teams.map(({ id }, index) => [id, names[index % names.length]] as const);
  return { names, nameByTeamId: Object.fromEntries(entries) };
}

interface GroupsModalProps {
  tables: StandingsTable[];
  onClose(): void;
}

export function GroupsModal({ tables, onClose }: GroupsModalProps): ReactNode {
  const { t, i18n } = useTranslation(['playoffs', 'common']);
  const { showToast } = useToast();
  const params = { id: useLeague().id };
  const teams = useActiveTeams();
  const [{ names, nameByTeamId }, setDraft] = useState(() => createDraft(tables));
  const mutation = useApiMutation(setGroupsEndpoint, {
    onSuccess() {
      showToast(t('groups.done'));
      onClose();
    },
  });
  const groups = names.map((name) => ({
    name,
    teamIds: teams.map(({ id }) => id).filter((id) => nameByTeamId[id] === name),
  }));
  const isValid = setGroupsEndpoint.body.safeParse({ groups }).success;
  const maxGroupCount = Math.min(Math.floor(teams.length / 2), LIMITS.groupsPerLeague);
  const countOptions = Array.from({ length: maxGroupCount - 1 }, (_, index) => String(index + 2));
  const groupOptions = names.map((name) => ({ value: name, label: formatGroupName(i18n, name) }));
  const moveTeam = (teamId: string, name: string): void =>
    setDraft({ names, nameByTeamId: { ...nameByTeamId, [teamId]: name } });

  return (
    <FormModal
      title={t('groups.edit')}
      description={t('groups.description')}
      submitLabel={t('common:save')}
      isSubmitDisabled={!isValid}
      mutation={mutation}
      onSubmit={() => mutation.mutate({ params, body: { groups } })}
      onClose={onClose}
    >
      <Group align="flex-end" gap="xs">
        <NativeSelect
          label={t('groups.count')}
          flex={1}
          data-autofocus
          data={[{ value: '0', label: t('groups.none') }, ...countOptions]}
          value={names.length}
          onChange={(event) =>
            setDraft(distributeTeams(teams, GROUP_NAMES.slice(0, Number(event.target.value))))
          }
        />
        {names.length > 0 && (
          <Button
            variant="light"
            leftSection={<Shuffle size={16} />}
            onClick={() => setDraft(distributeTeams(shuffleTeams(teams), names))}
          >
            {t('drawAtRandom')}
          </Button>
        )}
      </Group>
      {names.length > 0 && (
        <Stack gap={6}>
          {teams.map((team) => (
            <Group key={team.id} justify="space-between" wrap="nowrap">
              <TeamLabel team={team} />
              <NativeSelect
                aria-label={t('groups.groupOf', { team: team.name })}
                flex="none"
                data={groupOptions}
                value={nameByTeamId[team.id]}
                onChange={(event) => moveTeam(team.id, event.target.value)}
              />
            </Group>
          ))}
        </Stack>
      )}
      {!isValid && <Input.Error role="alert">{t('groups.tooSmall')}</Input.Error>}
    </FormModal>
  );
}
