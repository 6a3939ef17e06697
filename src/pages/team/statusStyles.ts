import type { DayVisit } from '../../domain/memberDay';
import type { MemberStatus } from '../../domain/teamOverview';
import { colors, type Tone } from '../../theme/tokens';

export const MEMBER_STATUS_TONES: Record<MemberStatus, Tone> = {
  in_visit: 'good',
  in: 'good',
  no_signal: 'warning',
  not_in: 'neutral',
  out: 'neutral',
};

export const VISIT_STATUS_COLORS: Record<DayVisit['status'], string> = {
  submitted: colors.good,
  in_progress: colors.accentText,
  draft: colors.secondary,
};
