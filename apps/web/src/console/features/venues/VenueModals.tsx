import {
  createVenueEndpoint,
  deleteVenueEndpoint,
  nameSchema,
  updateVenueEndpoint,
  type Venue,
} from '@league/api';
import { useApiMutation } from '@league/api/react';
import { LIMITS } from '@league/domain';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { createValidator } from '../../ui/create-validator';
import { FormModal } from '../../ui/FormModal';

interface VenueFormModalProps {
  /** Left out to add a venue. */
  venue?: Venue;
  onClose(): void;
}

export function VenueFormModal({ venue, onClose }: VenueFormModalProps): ReactNode {
  const { t } = useTranslation(['venues', 'common']);
  const league = useLeague();
  const form = useForm({
    initialValues: { name: venue?.name ?? '', address: venue?.address ?? '' },
    validate: { name: createValidator(nameSchema, t('common:required')) },
  });
  const mutation = useApiMutation(venue ? updateVenueEndpoint : createVenueEndpoint, {
    onSuccess: onClose,
  });
  return (
    <FormModal
      title={t(venue ? 'edit' : 'add')}
      submitLabel={t('common:save')}
      mutation={mutation}
      onSubmit={form.onSubmit(({ name, address }) =>
        mutation.mutate({
          params: { id: venue?.id ?? league.id },
          body: { name, address: address.trim() || null },
        }),
      )}
      onClose={onClose}
    >
      <TextInput
        label={t('name')}
        maxLength={LIMITS.nameLength}
        data-autofocus
        {...form.getInputProps('name')}
      />
      <TextInput
        label={t('address')}
        maxLength={LIMITS.addressLength}
        {...form.getInputProps('address')}
      />
    </FormModal>
  );
}

export function DeleteVenueModal({ venue, onClose }: Required<VenueFormModalProps>): ReactNode {
  const { t } = useTranslation('venues');
  const mutation = useApiMutation(deleteVenueEndpoint, { onSuccess: onClose });
  return (
    <FormModal
      title={t('delete')}
      description={t('deleteDescription', { name: venue.name, count: venue.matchCount })}
      submitLabel={t('delete')}
      isDestructive
      mutation={mutation}
      onSubmit={() => mutation.mutate({ params: { id: venue.id } })}
      onClose={onClose}
    />
  );
}
