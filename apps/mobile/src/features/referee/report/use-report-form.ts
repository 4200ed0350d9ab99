import { reportInputSchema } from '@league/api';
import {
  applyMatchReport,
  computeMatchState,
  isMatchInPlay,
  isShootoutNeeded,
  MATCH_OUTCOMES,
  type MatchOutcome,
} from '@league/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox, useServices } from '../../../services/services-context';
import type { LocalMatch } from '../../../sync/local-match';
import { addReport } from '../../../sync/outbox-changes';
import { useConfirm, useToast } from '../../../ui';
import { runWrite } from '../run-write';
import { formatReportResult } from './report-text';

interface ReportFields {
  notes: string;
  homeShootoutScore: number;
  awayShootoutScore: number;
}

export interface ReportForm {
  /** The match as the report would leave it. */
  reportedMatch: LocalMatch;
  allowedOutcomes: MatchOutcome[];
  outcome: MatchOutcome | null;
  fields: ReportFields;
  hasShootout: boolean;
  /** Why the last Submit was refused, until that is corrected. */
  errorMessage: string | null;
  setOutcome(outcome: MatchOutcome): void;
  /** Also stores the change as a draft. */
  changeFields(change: Partial<ReportFields>): void;
  submitReport(): Promise<void>;
}

function getDefaultOutcome({ status, outcome }: LocalMatch): MatchOutcome | null {
  if (status === 'scheduled') return null;
  return isMatchInPlay(status) ? 'abandoned' : outcome;
}

function applyOutcome(match: LocalMatch, outcome: MatchOutcome): LocalMatch | null {
  const record = applyMatchReport({ ...match, homeTeamId: match.homeTeam.id }, outcome);
  return record && { ...match, ...computeMatchState(record, match.league) };
}

export function useReportForm(match: LocalMatch): ReportForm {
  const { t, i18n } = useTranslation(['matchReport', 'results', 'errors']);
  const services = useServices();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const { showToast } = useToast();
  // Not part of the draft: a no-show chosen by mistake must not outlast a match that is then played.
  const [outcome, setOutcome] = useState(getDefaultOutcome(match));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [fields, setFields] = useState<ReportFields>({
    notes: match.report.notes,
    homeShootoutScore: match.report.homeShootoutScore ?? 0,
    awayShootoutScore: match.report.awayShootoutScore ?? 0,
  });

  const result = (outcome && applyOutcome(match, outcome)) ?? match;
  const hasShootout = outcome === 'played' && isShootoutNeeded(match, result);
  const isShootoutLevel = hasShootout && fields.homeShootoutScore === fields.awayShootoutScore;
  const { notes, ...typedShootout } = fields;
  const shootout =
    hasShootout && !isShootoutLevel
      ? typedShootout
      : { homeShootoutScore: null, awayShootoutScore: null };
  const reportedMatch = { ...result, ...shootout, report: { ...match.report, notes } };

  function findErrorMessage(): string | null {
    if (outcome === null) return t('outcomeRequired');
    if (isShootoutLevel) return t('results:form.shootoutLevel');
    return reportInputSchema.shape.notes.safeParse(notes).success
      ? null
      : t('errors:invalid_input');
  }

  async function submitReport(): Promise<void> {
    setIsSubmitted(true);
    if (outcome === null || findErrorMessage()) return;
    const isConfirmed = await confirm({
      title: t('submitTitle'),
      message: t('submitMessage', { result: formatReportResult(i18n, reportedMatch) }),
      confirmLabel: t('submit'),
    });
    if (!isConfirmed) return;
    const presentPlayerIds = [...match.rosters.home, ...match.rosters.away]
      .filter((player) => player.isPresent)
      .map((player) => player.playerId);
    const id = services.device.createUuid();
    const report = { id, notes, outcome, ...shootout, presentPlayerIds };
    const isSaved = await runWrite(services, () =>
      outbox.commitChange(match.id, (stored) => addReport(stored, report)),
    );
    if (isSaved) services.device.playHaptic('success');
  }

  return {
    reportedMatch,
    allowedOutcomes: MATCH_OUTCOMES.filter((candidate) => applyOutcome(match, candidate)),
    outcome,
    fields,
    hasShootout,
    errorMessage: isSubmitted ? findErrorMessage() : null,
    setOutcome,
    changeFields(change) {
      setFields({ ...fields, ...change });
      outbox
        .saveDraft(match.id, change)
        .catch(() => showToast(i18n.t('outbox:writeFailed.message')));
    },
    submitReport,
  };
}
