import type { OrganizerStatus, ProgressState } from '@league/domain';
import type { ColorName, Tone } from './tokens';

export const ORGANIZER_STATUS_TONES: Record<OrganizerStatus, Tone> = {
  scheduled: 'neutral',
  live: 'danger',
  halftime: 'danger',
  finished: 'neutral',
  reported: 'warning',
  confirmed: 'success',
  postponed: 'neutral',
  cancelled: 'neutral',
  conflict: 'danger',
  missing_report: 'danger',
  reopened: 'warning',
};

export const PROGRESS_STATE_COLORS: Record<ProgressState, ColorName> = {
  confirmed: 'primary',
  attention: 'yellowCard',
  live: 'danger',
  unplayed: 'border',
};
