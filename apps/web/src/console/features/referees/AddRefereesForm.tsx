import { addLeagueRoleEndpoint, emailSchema } from '@league/api';
import { useApi } from '@league/api/react';
import { LIMITS, parseContactList, type Contact } from '@league/domain';
import { Button, Stack, Textarea, type TextareaProps } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ErrorBanner } from '../../ui/Banner';
import { FormModal, type FormModalProps } from '../../ui/FormModal';
import { NavigationGuard } from '../../ui/NavigationGuard';
import { useToast } from '../../ui/use-toast';

interface RefereeListForm {
  textareaProps: TextareaProps;
  mutation: FormModalProps['mutation'];
  submitList(): void;
}

function useRefereeListForm(onAdded?: () => void): RefereeListForm {
  const { t } = useTranslation(['referees', 'common']);
  const { showToast } = useToast();
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { id: useLeague().id };

  const validateList = (list: string): string | null => {
    const { contacts, invalidLines } = parseContactList(list);
    const invalidText =
      invalidLines[0] ?? contacts.find(({ email }) => !emailSchema.safeParse(email).success)?.email;
    if (invalidText) return t('invalidEmail', { text: invalidText });
    return contacts.length === 0 ? t('common:required') : null;
  };
  const form = useForm({ initialValues: { list: '' }, validate: { list: validateList } });

  const mutation = useMutation({
    // Adding a role twice changes nothing, so a list that failed halfway can be sent again.
    async mutationFn(contacts: Contact[]) {
      for (const { email, displayName } of contacts) {
        await api.request(addLeagueRoleEndpoint, {
          params,
          body: { email, role: 'referee', displayName: displayName?.slice(0, LIMITS.nameLength) },
        });
      }
    },
    onSuccess(_response, contacts) {
      showToast(t('added', { count: contacts.length }));
      form.reset();
      onAdded?.();
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });

  return {
    mutation,
    submitList: form.onSubmit(({ list }) => mutation.mutate(parseContactList(list).contacts)),
    textareaProps: {
      label: t('emails'),
      description: t('emailsHint'),
      placeholder: t('emailsPlaceholder'),
      autosize: true,
      minRows: 4,
      maxRows: 12,
      autoCapitalize: 'none',
      spellCheck: false,
      ...form.getInputProps('list'),
    },
  };
}

export function AddRefereesForm({ onAdded }: { onAdded?(): void }): ReactNode {
  const { t } = useTranslation('referees');
  const { textareaProps, mutation, submitList } = useRefereeListForm(onAdded);
  return (
    <Stack gap="sm">
      <Textarea {...textareaProps} />
      <ErrorBanner error={mutation.error} />
      <Button
        ml="auto"
        disabled={textareaProps.value === ''}
        loading={mutation.isPending}
        onClick={() => submitList()}
      >
        {t('add')}
      </Button>
      {textareaProps.value !== '' && !mutation.isPending && <NavigationGuard />}
    </Stack>
  );
}

export function AddRefereesModal({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('referees');
  const { textareaProps, mutation, submitList } = useRefereeListForm(onClose);
  return (
    <FormModal
      title={t('add')}
      submitLabel={t('add')}
      mutation={mutation}
      onSubmit={submitList}
      onClose={onClose}
    >
      <Textarea data-autofocus {...textareaProps} />
    </FormModal>
  );
}
