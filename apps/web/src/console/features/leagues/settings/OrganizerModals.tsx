import {
  addLeagueRoleEndpoint,
  emailSchema,
  removeLeagueRoleEndpoint,
  type StaffMember,
} from '@league/api';
import { useApiMutation } from '@league/api/react';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useNavigate } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { createValidator } from '../../../ui/create-validator';
import { FormModal } from '../../../ui/FormModal';

export function AddOrganizerModal({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['leagueSettings', 'common']);
  const params = { id: useLeague().id };
  const mutation = useApiMutation(addLeagueRoleEndpoint, { onSuccess: onClose });
  const form = useForm({
    initialValues: { email: '' },
    validate: { email: createValidator(emailSchema, t('organizers.invalidEmail')) },
  });
  return (
    <FormModal
      title={t('organizers.add')}
      description={t('organizers.addMessage')}
      submitLabel={t('common:add')}
      mutation={mutation}
      onSubmit={form.onSubmit(({ email }) =>
        mutation.mutate({ params, body: { email, role: 'organizer' } }),
      )}
      onClose={onClose}
    >
      <TextInput
        type="email"
        label={t('organizers.email')}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('email')}
      />
    </FormModal>
  );
}

interface RemoveOrganizerModalProps {
  organizer: StaffMember;
  isCurrentUser: boolean;
  onClose(): void;
}

export function RemoveOrganizerModal({
  organizer,
  isCurrentUser,
  onClose,
}: RemoveOrganizerModalProps): ReactNode {
  const { t } = useTranslation('leagueSettings');
  const { id } = useLeague();
  const navigate = useNavigate();
  const mutation = useApiMutation(removeLeagueRoleEndpoint, {
    onSuccess: () => (isCurrentUser ? navigate({ to: '/', ignoreBlocker: true }) : onClose()),
  });
  const action = isCurrentUser ? 'leave' : 'remove';
  return (
    <FormModal
      title={t(`organizers.${action}Title`, { name: organizer.displayName ?? organizer.email })}
      description={t(`organizers.${action}Message`)}
      submitLabel={t(`organizers.${action}`)}
      isDestructive
      mutation={mutation}
      onSubmit={() =>
        mutation.mutate({ params: { id, role: 'organizer', userId: organizer.userId } })
      }
      onClose={onClose}
    />
  );
}
