import type { MatchSummary } from '@league/api';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { CalendarClock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import { MoveMatchModal } from '../../schedule/MoveMatchModal';

export function RescheduleBanner({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation('schedule');
  const [isModalOpen, modal] = useDisclosure();
  const action = (
    <Button variant="transparent" color="yellow" px={0} onClick={modal.open}>
      {t('actions.reschedule')}
    </Button>
  );
  return (
    <>
      <Banner color="yellow" icon={CalendarClock} action={action}>
        {t('awaitingDate')}
      </Banner>
      {isModalOpen && <MoveMatchModal match={match} onClose={modal.close} />}
    </>
  );
}
