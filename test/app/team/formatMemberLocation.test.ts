import { expect, test } from 'vitest';
import { getMemberStatus, isPositionStale } from '../../../src/domain/teamOverview';
import { i18n } from '../../../src/i18n';
import { createFormats } from '../../../src/i18n/formats';
import { formatMemberLocation } from '../../../src/pages/team/formatMemberLocation';
import { at, ZONE } from '../../support/samples';

const NOW = at('12:00');
const OPEN_VISIT = { customerName: 'Toko Sari', checkInAt: at('08:00') };
// The viewer's time zone differs from the member's.
const format = createFormats({ locale: 'en-GB', currency: 'USD', zone: 'UTC' }, i18n.t);

test.each([
  ['Last seen 4 h ago', '08:00', null, null],
  ['Last seen 4 h ago · Jl. Merdeka', '08:00', 'Jl. Merdeka', null],
  ['Jl. Merdeka · 4 min ago', '11:56', 'Jl. Merdeka', null],
  ['At Toko Sari since 08:00', '11:56', null, OPEN_VISIT],
  ['Last seen 4 h ago · At Toko Sari since 08:00', '08:00', null, OPEN_VISIT],
])('returns "%s" at 12:00 for a position from %s', (expectedText, time, address, openVisit) => {
  const lastPosition = { at: at(time), address, isStale: isPositionStale(at(time), NOW) };
  const status = getMemberStatus('in', { openVisit, lastPosition });
  const member = { status, openVisit, lastPosition, timeZone: ZONE };
  expect(formatMemberLocation(member, NOW, format)).toBe(expectedText);
});
