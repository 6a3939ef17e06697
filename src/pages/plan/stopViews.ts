import { metresBetween, pinOf, type Point } from '../../domain/geo';
import type { Stop } from '../../services/plans/reads';
import { colors } from '../../theme/tokens';

export const STATUS_STYLES = {
  planned: { tone: 'neutral', color: colors.action },
  inProgress: { tone: 'accent', color: colors.accentText },
  visited: { tone: 'good', color: colors.good },
  skipped: { tone: 'warning', color: colors.warning },
} as const;

export interface StopView extends Stop {
  distanceM: number | null;
  /** `inProgress` if the open visit is to this stop's customer; otherwise `status`. */
  displayStatus: keyof typeof STATUS_STYLES;
}

export function createStopViews(
  stops: readonly Stop[],
  position: Point | null,
  openVisitCustomerId: string | undefined,
): StopView[] {
  return stops.map((stop) => {
    const pin = pinOf(stop.customer);
    return {
      ...stop,
      distanceM: pin && position && metresBetween(position, pin),
      displayStatus: stop.customerId === openVisitCustomerId ? 'inProgress' : stop.status,
    };
  });
}
