import { createTeamsEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { LIMITS, parseNameList, selectNewNames } from '@league/domain';
import { Text, Textarea } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { FormModal } from '../../ui/FormModal';

export function AddTeamsModal({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['consoleTeams', 'errors']);
  const league = useLeague();
  const [text, setText] = useState('');
  const createTeams = useApiMutation(createTeamsEndpoint, { onSuccess: onClose });
  const enteredNames = parseNameList(text);
  const existingNames = league.teams.map((team) => team.name);
  const names = selectNewNames(enteredNames, existingNames);
  const skippedCount = enteredNames.length - names.length;

  function findError(): string | null {
    if (existingNames.length + names.length > LIMITS.teamsPerLeague)
      return t('errors:too_many_teams');
    const hasLongName = names.some((name) => name.length > LIMITS.nameLength);
    return hasLongName ? t('nameTooLong', { maxLength: LIMITS.nameLength }) : null;
  }
  const error = findError();

  return (
    <FormModal
      title={t('addTeams')}
      submitLabel={names.length > 0 ? t('addTeamCount', { count: names.length }) : t('addTeams')}
      isSubmitDisabled={names.length === 0 || error !== null}
      mutation={createTeams}
      onSubmit={() => createTeams.mutate({ params: { id: league.id }, body: { names } })}
      onClose={onClose}
    >
      <Textarea
        label={t('teamNames')}
        description={t('teamNamesHint')}
        rows={10}
        spellCheck={false}
        data-autofocus
        value={text}
        error={error}
        onChange={(event) => setText(event.currentTarget.value)}
      />
      {skippedCount > 0 && (
        <Text role="status" size="sm" c="dimmed">
          {t('skippedNames', { count: skippedCount })}
        </Text>
      )}
    </FormModal>
  );
}
