import {
  getStandingsEndpoint,
  setQualifierCountEndpoint,
  type Playoffs,
  type StandingsTable,
} from '@league/api';
import { useApiMutation, useApiQuery } from '@league/api/react';
import { formatGroupName } from '@league/locales';
import { Badge, Button, Group, NativeSelect, Paper, SimpleGrid, Stack, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeams, useLeague } from '../../shell/league-context';
import { SectionHeader } from '../../ui/PageHeader';
import { QueryView } from '../../ui/QueryView';
import { TeamLabel } from '../../ui/TeamLabel';
import { useToast } from '../../ui/use-toast';
import { GroupsModal } from './GroupsModal';
import { listTeamCountOptions } from './team-selection';

function GroupCard({ table: { group, rows } }: { table: StandingsTable }): ReactNode {
  const { t, i18n } = useTranslation(['playoffs', 'bracket']);
  const name = group ? formatGroupName(i18n, group.name) : t('groups.ungrouped');
  const hasResults = rows.some((row) => row.matchCount > 0);
  return (
    <Paper component="section" p="md" aria-label={name}>
      <Stack gap="sm">
        <Title order={3} fz="sm">
          {name}
        </Title>
        {rows.map(({ team, isQualifying }) => (
          <Group key={team.id} justify="space-between" wrap="nowrap">
            <TeamLabel team={team} />
            {hasResults && isQualifying && <Badge flex="none">{t('bracket:qualifying')}</Badge>}
          </Group>
        ))}
      </Stack>
    </Paper>
  );
}

function QualifierCountSelect({ qualifierCount }: { qualifierCount: number }): ReactNode {
  const { t } = useTranslation('playoffs');
  const { showToast, showErrorToast } = useToast();
  const params = { id: useLeague().id };
  const options = listTeamCountOptions(useActiveTeams().length);
  const mutation = useApiMutation(setQualifierCountEndpoint, {
    onSuccess: () => showToast(t('qualifiers.done')),
    onError: showErrorToast,
  });
  const submittedCount = mutation.isError ? undefined : mutation.variables?.body.qualifierCount;
  return (
    <Paper p="md">
      <NativeSelect
        label={t('qualifiers.label')}
        description={t('qualifiers.description')}
        maw={360}
        data={[{ value: '0', label: t('qualifiers.none') }, ...options]}
        value={submittedCount ?? qualifierCount}
        onChange={(event) =>
          mutation.mutate({ params, body: { qualifierCount: Number(event.currentTarget.value) } })
        }
      />
    </Paper>
  );
}

export function GroupsSection({ playoffs }: { playoffs: Playoffs }): ReactNode {
  const { t } = useTranslation('playoffs');
  const { id, teams } = useLeague();
  const [isEditing, editor] = useDisclosure();
  const query = useApiQuery(getStandingsEndpoint, { params: { id } });
  const hasGroups = teams.some((team) => team.groupId !== null);
  const isEditable = playoffs.bracket === null;
  if (!hasGroups && !isEditable) return null;
  return (
    <>
      <SectionHeader
        title={t('groups.title')}
        subtitle={t(hasGroups ? 'groups.ownTables' : 'groups.singleTable')}
      >
        {isEditable && (
          <Button variant="default" onClick={editor.open}>
            {t('groups.edit')}
          </Button>
        )}
      </SectionHeader>
      <QueryView query={query}>
        {({ tables }) => (
          <>
            {hasGroups && (
              <SimpleGrid cols={{ base: 1, xs: 2, lg: Math.min(tables.length, 3) }}>
                {tables.map((table) => (
                  <GroupCard key={table.group?.id ?? id} table={table} />
                ))}
              </SimpleGrid>
            )}
            {isEditable && <QualifierCountSelect qualifierCount={playoffs.qualifierCount} />}
            {isEditing && <GroupsModal tables={tables} onClose={editor.close} />}
          </>
        )}
      </QueryView>
    </>
  );
}
