import { deleteLeagueEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { normalizeText } from '@league/domain';
import { Button, TextInput } from '@mantine/core';
import { useDisclosure, useInputState } from '@mantine/hooks';
import { useNavigate } from '@tanstack/react-router';
import { Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { FormCard } from '../../../ui/FormCard';
import { FormModal } from '../../../ui/FormModal';
import { useToast } from '../../../ui/use-toast';

function DeleteLeagueModal({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('leagueSettings');
  const { id, name, season } = useLeague();
  const { showToast } = useToast();
  const navigate = useNavigate();
  const [enteredName, setEnteredName] = useInputState('');
  const deletion = useApiMutation(deleteLeagueEndpoint, {
    onSuccess() {
      showToast(t('deletion.done', { name }));
      return navigate({ to: '/', replace: true, ignoreBlocker: true });
    },
  });
  return (
    <FormModal
      title={t('deletion.title')}
      description={t('deletion.message', { name, season })}
      submitLabel={t('deletion.confirm')}
      isDestructive
      isSubmitDisabled={normalizeText(enteredName) !== normalizeText(name)}
      mutation={deletion}
      onSubmit={() => deletion.mutate({ params: { id } })}
      onClose={onClose}
    >
      <TextInput
        label={t('deletion.nameLabel', { name })}
        autoComplete="off"
        data-autofocus
        value={enteredName}
        onChange={setEnteredName}
      />
    </FormModal>
  );
}

export function DeleteLeagueCard(): ReactNode {
  const { t } = useTranslation('leagueSettings');
  const [isOpen, modal] = useDisclosure();
  return (
    <FormCard title={t('deletion.title')} hint={t('deletion.hint')}>
      <Button
        variant="light"
        color="red"
        mr="auto"
        leftSection={<Trash2 size={16} />}
        onClick={modal.open}
      >
        {t('deletion.title')}
      </Button>
      {isOpen && <DeleteLeagueModal onClose={modal.close} />}
    </FormCard>
  );
}
