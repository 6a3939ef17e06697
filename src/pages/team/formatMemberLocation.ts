import type { Instant } from '../../domain/days';
import type { MemberSummary } from '../../domain/teamOverview';
import { i18n } from '../../i18n';
import { joinWithDots, type Formats } from '../../i18n/formats';

/** Returns "At Toko Sari since 10:42", "Jl. Merdeka · 4 min ago" or "Last seen 4 h ago". */
export function formatMemberLocation(
  { status, openVisit, lastPosition, timeZone }: MemberSummary,
  now: Instant,
  format: Formats,
): string {
  if (!lastPosition) return i18n.t('team:location.none');
  const { at, address, isStale } = lastPosition;
  const ageText = format.ago(at, now);
  const lastSeenText = i18n.t('team:location.lastSeen', { when: ageText });

  if (status === 'in_visit' && openVisit) {
    const time = format.time(openVisit.checkInAt, timeZone);
    const visitText = i18n.t('team:location.atShop', { shop: openVisit.customerName, time });
    return joinWithDots(isStale && lastSeenText, visitText);
  }
  return status === 'in' && address
    ? joinWithDots(address, ageText)
    : joinWithDots(lastSeenText, address);
}
