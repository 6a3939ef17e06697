import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemedText } from '../../components/ThemedText';
import type { Grade } from '../../domain/catalogue';
import type { Customer } from '../../domain/customers';
import { dayOf, type Day } from '../../domain/days';
import { isCustomerDue } from '../../domain/dueVisits';
import { useFormats, useIdentity } from '../../hooks/contexts';

interface LastVisitCaptionProps {
  customer: Customer;
  grade: Grade | undefined;
  today: Day;
  /** The date for which the due state is evaluated. Defaults to `today`. */
  dueDate?: Day;
}

/** Shows when `customer` was last visited, and whether it is due. */
export function LastVisitCaption({
  customer,
  grade,
  today,
  dueDate = today,
}: LastVisitCaptionProps): ReactNode {
  const { t } = useTranslation('customers');
  const format = useFormats();
  const { zone } = useIdentity();
  const { lastVisitAt } = customer;
  const when = lastVisitAt && format.daysAgo(lastVisitAt, today);

  if (isCustomerDue(customer, grade, { day: dueDate, zone }))
    return (
      <ThemedText type="caption" color="accentText">
        {when ? t('dueVisited', { when }) : t('dueNeverVisited')}
      </ThemedText>
    );

  const isVisitedToday = lastVisitAt !== null && dayOf(lastVisitAt, zone) >= today;
  return (
    <ThemedText type="caption" color={isVisitedToday ? 'good' : 'secondary'}>
      {when ? t('visited', { when }) : t('neverVisited')}
    </ThemedText>
  );
}
