import { useOrganizerActions, type OrganizerActions, type OrganizerForm } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../ui/use-toast';
import { RefereeModal } from './RefereeModal';
import { ResultModal } from './ResultModal';
import { StatusChangeModal } from './StatusChangeModal';

function ActionModal({ action, ...props }: OrganizerForm): ReactNode {
  if (action === 'edit_score' || action === 'enter_result')
    return <ResultModal action={action} {...props} />;
  if (action === 'replace_referee') return <RefereeModal {...props} />;
  return <StatusChangeModal action={action} {...props} />;
}

/** Render `modal` once, outside the rows, which move when their match changes. */
export function useMatchActions(): OrganizerActions & { modal: ReactNode } {
  const { t } = useTranslation('results');
  const { showToast, showErrorToast } = useToast();
  const actions = useOrganizerActions({
    onDone: (action) => showToast(t(`done.${action}`)),
    onError: showErrorToast,
  });
  return { ...actions, modal: actions.openForm && <ActionModal {...actions.openForm} /> };
}
