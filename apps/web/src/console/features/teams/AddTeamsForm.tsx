import { createTeamsEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { LIMITS, parseNameList, selectNewNames } from '@league/domain';
import { Button, Stack, Text, Textarea } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ErrorBanner } from '../../ui/Banner';
import { FormModal, type FormModalProps } from '../../ui/FormModal';
import { NavigationGuard } from '../../ui/NavigationGuard';

interface TeamListForm extends Pick<
  FormModalProps,
  'submitLabel' | 'isSubmitDisabled' | 'mutation' | 'onSubmit'
> {
  fields: ReactNode;
}

function useTeamListForm(onAdded: () => void): TeamListForm {
  const { t } = useTranslation(['consoleTeams', 'errors']);
  const league = useLeague();
  const [text, setText] = useState('');
  const createTeams = useApiMutation(createTeamsEndpoint, {
    onSuccess() {
      setText('');
      onAdded();
    },
  });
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

  return {
    submitLabel: names.length > 0 ? t('addTeamCount', { count: names.length }) : t('addTeams'),
    isSubmitDisabled: names.length === 0 || error !== null,
    mutation: createTeams,
    onSubmit: () => createTeams.mutate({ params: { id: league.id }, body: { names } }),
    fields: (
      <>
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
      </>
    ),
  };
}

export function AddTeamsForm({ onAdded }: { onAdded(): void }): ReactNode {
  const { fields, submitLabel, isSubmitDisabled, mutation, onSubmit } = useTeamListForm(onAdded);
  return (
    <Stack gap="sm">
      {fields}
      <ErrorBanner error={mutation.error} />
      <Button ml="auto" disabled={isSubmitDisabled} loading={mutation.isPending} onClick={onSubmit}>
        {submitLabel}
      </Button>
      {!isSubmitDisabled && !mutation.isPending && <NavigationGuard />}
    </Stack>
  );
}

export function AddTeamsModal({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('consoleTeams');
  const { fields, ...formProps } = useTeamListForm(onClose);
  return (
    <FormModal title={t('addTeams')} {...formProps} onClose={onClose}>
      {fields}
    </FormModal>
  );
}
