import { extendSanctionEndpoint, liftSanctionEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { LIMITS } from '@league/domain';
import { formatPlayerName } from '@league/locales';
import { Menu, NumberInput } from '@mantine/core';
import { CalendarPlus, Undo2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonModal } from '../../ui/ReasonModal';
import { RowMenu } from '../../ui/RowMenu';
import { useToast } from '../../ui/use-toast';
import type { SanctionRow } from './sanction-rows';

interface SanctionModalProps {
  params: { id: string; sanctionKey: string };
  playerName: string;
  onClose(): void;
}

function ExtendSanctionModal({ params, playerName, onClose }: SanctionModalProps): ReactNode {
  const { t } = useTranslation('consoleDiscipline');
  const { showToast } = useToast();
  const [matchCountInput, setMatchCountInput] = useState<string | number>(1);
  const matchCount = extendSanctionEndpoint.body.shape.matchCount.safeParse(matchCountInput).data;
  const mutation = useApiMutation(extendSanctionEndpoint, {
    onSuccess() {
      showToast(t('extend.done'));
      onClose();
    },
  });
  return (
    <ReasonModal
      title={t('extend.title')}
      description={t('extend.description', { name: playerName })}
      submitLabel={t('extend.submit')}
      mutation={mutation}
      onSubmit={(reason) => matchCount && mutation.mutate({ params, body: { matchCount, reason } })}
      onClose={onClose}
    >
      <NumberInput
        label={t('extend.matchCount')}
        value={matchCountInput}
        error={!matchCount && t('invalidMatchCount', { max: LIMITS.sanctionMatches })}
        onChange={setMatchCountInput}
      />
    </ReasonModal>
  );
}

function LiftSanctionModal({ params, playerName, onClose }: SanctionModalProps): ReactNode {
  const { t } = useTranslation('consoleDiscipline');
  const { showToast } = useToast();
  const mutation = useApiMutation(liftSanctionEndpoint, {
    onSuccess() {
      showToast(t('lift.done'));
      onClose();
    },
  });
  return (
    <ReasonModal
      title={t('lift.title')}
      description={t('lift.description', { name: playerName })}
      submitLabel={t('lift.submit')}
      mutation={mutation}
      onSubmit={(reason) => mutation.mutate({ params, body: { reason } })}
      onClose={onClose}
    />
  );
}

export function SanctionMenu({ row }: { row: SanctionRow }): ReactNode {
  const { t, i18n } = useTranslation('consoleDiscipline');
  const [openModal, setOpenModal] = useState<'extend' | 'lift' | null>(null);
  const modalProps = {
    params: { id: row.player.playerId, sanctionKey: row.key },
    playerName: formatPlayerName(i18n, row.player.displayName, row.player.shirtNumber),
    onClose: () => setOpenModal(null),
  };
  return (
    <>
      <RowMenu name={modalProps.playerName}>
        <Menu.Item leftSection={<CalendarPlus size={16} />} onClick={() => setOpenModal('extend')}>
          {t('extend.title')}
        </Menu.Item>
        {row.matchesRemaining > 0 && (
          <Menu.Item leftSection={<Undo2 size={16} />} onClick={() => setOpenModal('lift')}>
            {t('lift.title')}
          </Menu.Item>
        )}
      </RowMenu>
      {openModal === 'extend' && <ExtendSanctionModal {...modalProps} />}
      {openModal === 'lift' && <LiftSanctionModal {...modalProps} />}
    </>
  );
}
