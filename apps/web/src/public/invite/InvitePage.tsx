import { previewInviteEndpoint, type InvitePreview } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { formatInviteCode, parseInviteCode } from '@league/domain';
import { Check, Copy, TicketX } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../shared/Crest';
import { getAppLink, StoreLinks } from '../ui/AppLinks';
import { EmptyState } from '../ui/EmptyState';
import { KitHeader } from '../ui/KitHeader';
import { OfflineNotice } from '../ui/Notice';
import { ListSkeleton, QueryView } from '../ui/QueryView';
import classes from './invite.module.css';

const REFUSAL_CODES = [
  'invite_unknown',
  'invite_expired',
  'invite_revoked',
  'invite_used_up',
  'too_many_unknown_invites',
] as const;

function CopyButton({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('publicPages');
  const [isCopied, setIsCopied] = useState(false);
  const Icon = isCopied ? Check : Copy;

  function copyCode(): void {
    navigator.clipboard.writeText(code).then(
      () => setIsCopied(true),
      () => setIsCopied(false),
    );
  }

  // The Clipboard API exists only in a secure context.
  if (!isSecureContext) return null;
  return (
    <button className="button" aria-live="polite" onClick={copyCode}>
      <Icon aria-hidden size={18} />
      {t(isCopied ? 'invite.copied' : 'invite.copyCode')}
    </button>
  );
}

interface InviteProps {
  code: string;
  invite: InvitePreview;
  notice: ReactNode;
}

function Invite({ code, invite, notice }: InviteProps): ReactNode {
  const { t } = useTranslation(['publicPages', 'join']);
  const { team, league } = invite;
  return (
    <>
      <KitHeader kit={team.kit}>
        <div className={`stack ${classes.team}`}>
          <Crest team={team} size={96} isOnKit />
          <p>{t(invite.isForCaptain ? 'join:invitedAsCaptain' : 'join:invited')}</p>
          <h1>{team.name}</h1>
          <p>
            {league.name} · {league.city} · {league.season}
          </p>
        </div>
      </KitHeader>
      <div className={`container page stack ${classes.actions}`}>
        {notice}
        <a className="button primary" href={getAppLink()}>
          {t('openInApp')}
        </a>
        <div className="card padded stack">
          <p className="muted">{t('invite.codeMessage')}</p>
          <p className={`numeral ${classes.code}`}>{formatInviteCode(code)}</p>
          <CopyButton code={code} />
          <StoreLinks />
        </div>
      </div>
    </>
  );
}

function InviteSkeleton(): ReactNode {
  return (
    <div>
      <div className={classes.headerSkeleton} />
      <div className={`container page ${classes.actions}`}>
        <ListSkeleton />
      </div>
    </div>
  );
}

export default function InvitePage({ code }: { code: string }): ReactNode {
  const { t } = useTranslation(['errors', 'join']);
  // Each request for an unknown code counts against the reader's hourly limit.
  const query = useApiQuery(
    previewInviteEndpoint,
    { params: { code } },
    { refetchOnWindowFocus: false },
  );
  const refusal = REFUSAL_CODES.find((refusalCode) => refusalCode === query.error?.code);
  if (refusal) {
    return <EmptyState icon={TicketX} title={t(refusal)} message={t(`join:refusal.${refusal}`)} />;
  }
  return (
    <QueryView query={query} skeleton={<InviteSkeleton />}>
      {(invite) => (
        <Invite
          code={parseInviteCode(code) ?? code}
          invite={invite}
          notice={<OfflineNotice query={query} />}
        />
      )}
    </QueryView>
  );
}
