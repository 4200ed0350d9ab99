import { getProfileEndpoint, listStaffEndpoint, type StaffMember } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { joinDetails } from '@league/locales';
import { Avatar, Box, Button, Group, Skeleton, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { FormCard } from '../../../ui/FormCard';
import { QueryView } from '../../../ui/QueryView';
import { AddOrganizerModal, RemoveOrganizerModal } from './OrganizerModals';

function OrganizerRow({
  organizer,
  isRemovable,
}: {
  organizer: StaffMember;
  isRemovable: boolean;
}): ReactNode {
  const { t } = useTranslation('leagueSettings');
  const [isRemoving, removeModal] = useDisclosure();
  const isCurrentUser = useApiQuery(getProfileEndpoint, {}).data?.id === organizer.userId;
  const name = organizer.displayName ?? organizer.email;
  return (
    <Group role="group" aria-label={name} gap="sm" wrap="nowrap">
      <Avatar name={name} color="green" />
      <Box flex={1} miw={0}>
        <Text size="sm" fw={600} truncate>
          {joinDetails(name, isCurrentUser && t('organizers.you'))}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {organizer.displayName && organizer.email}
        </Text>
      </Box>
      {isRemovable && (
        <Button variant="subtle" color="red" size="xs" onClick={removeModal.open}>
          {t(isCurrentUser ? 'organizers.leave' : 'organizers.remove')}
        </Button>
      )}
      {isRemoving && (
        <RemoveOrganizerModal
          organizer={organizer}
          isCurrentUser={isCurrentUser}
          onClose={removeModal.close}
        />
      )}
    </Group>
  );
}

export function OrganizersCard(): ReactNode {
  const { t } = useTranslation('leagueSettings');
  const [isAdding, addModal] = useDisclosure();
  const query = useApiQuery(listStaffEndpoint, { params: { id: useLeague().id } });
  const organizers = query.data?.staff.filter(({ role }) => role === 'organizer') ?? [];
  return (
    <FormCard title={t('organizers.title')} hint={t('organizers.hint')}>
      <Stack gap="sm">
        <QueryView query={query} skeleton={<Skeleton height={38} />}>
          {() =>
            organizers.map((organizer) => (
              <OrganizerRow
                key={organizer.userId}
                organizer={organizer}
                isRemovable={organizers.length > 1}
              />
            ))
          }
        </QueryView>
        <Button variant="light" mr="auto" leftSection={<Plus size={16} />} onClick={addModal.open}>
          {t('organizers.add')}
        </Button>
        {isAdding && <AddOrganizerModal onClose={addModal.close} />}
      </Stack>
    </FormCard>
  );
}
