import { useOrganizerActions, type OrganizerActions, type OrganizerForm } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/services-context';
import { useToast } from '../../../ui';
import { StatusChangeSheet } from './ReasonSheet';
import { RefereeSheet } from './RefereeSheet';
import { ResultSheet } from './ResultSheet';

function ActionSheet({ action, ...props }: OrganizerForm): ReactNode {
  if (action === 'edit_score' || action === 'enter_result')
    return <ResultSheet action={action} {...props} />;
  if (action === 'replace_referee') return <RefereeSheet {...props} />;
  return <StatusChangeSheet action={action} {...props} />;
}

export interface MatchActions extends OrganizerActions {
  /** The open form. Render it once, outside the rows, which move when their match changes. */
  sheet: ReactNode;
}

export function useMatchActions(): MatchActions {
  const { t } = useTranslation('results');
  const device = useDevice();
  const { showToast, showErrorToast } = useToast();
  const actions = useOrganizerActions({
    onError: showErrorToast,
    onDone(action) {
      device.playHaptic('success');
      showToast(t(`done.${action}`));
    },
  });
  return { ...actions, sheet: actions.openForm && <ActionSheet {...actions.openForm} /> };
}
