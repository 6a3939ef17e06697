import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipStrip, ChoiceChip } from '../../components/chips';
import { MEMBER_STATUSES, type MemberStatus, type MemberSummary } from '../../domain/teamOverview';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';

interface StatusFilterProps {
  members: readonly MemberSummary[];
  /** Null selects every status. */
  value: MemberStatus | null;
  onChange(value: MemberStatus | null): void;
}

/** A chip with a count for each status that occurs in `members`. */
export function StatusFilter({ members, value, onChange }: StatusFilterProps): ReactNode {
  const { t } = useTranslation('team');
  const format = useFormats();
  const statusOptions = MEMBER_STATUSES.map((status) => ({
    status,
    label: t(`status.${status}`),
    count: members.filter((member) => member.status === status).length,
  })).filter(({ status, count }) => count > 0 || status === value);
  const options = [{ status: null, label: t('all'), count: members.length }, ...statusOptions];

  return (
    <ChipStrip>
      {options.map(({ status, label, count }) => (
        <ChoiceChip
          key={label}
          role="radio"
          label={joinWithDots(label, format.number(count))}
          selected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipStrip>
  );
}
