import type { Tone } from '@league/theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Scale from 'lucide-react-native/icons/scale';

/** Most urgent first. */
export const UNSETTLED_STATUSES = ['failed', 'pending', 'pending_review'] as const;
export type UnsettledStatus = (typeof UNSETTLED_STATUSES)[number];

export const STATUS_APPEARANCES: Record<UnsettledStatus, { tone: Tone; icon: LucideIcon }> = {
  failed: { tone: 'danger', icon: CircleAlert },
  pending: { tone: 'warning', icon: CloudOff },
  pending_review: { tone: 'warning', icon: Scale },
};
