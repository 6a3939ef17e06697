import { useTranslation } from 'react-i18next';
import { calculateOrderTotal } from '../../../domain/money';
import { getOriginalOrderLines } from '../../../domain/orderCorrections';
import { orderReference, type OrderLine, type Visit } from '../../../domain/visits';
import { showSuccessToast } from '../../../feedback/toast';
import { useFormats, useIdentity, usePlatform } from '../../../hooks/contexts';
import { useAction, type Task } from '../../../hooks/useAction';
import { useLocal } from '../../../hooks/useLocal';
import { joinWithDots } from '../../../i18n/formats';
import { readVisitNames } from '../../../services/visits/reads';

interface RecordRow {
  title: string;
  body?: string;
  value: string;
}

/** A section heading or one of its rows. */
export type RecordEntry = { heading: string } | (RecordRow & { first: boolean; last: boolean });

function buildSection(heading: string, lines: readonly RecordRow[]): RecordEntry[] {
  const rows = lines.map((line, index) => ({
    ...line,
    first: index === 0,
    last: index === lines.length - 1,
  }));
  return rows.length > 0 ? [{ heading }, ...rows] : [];
}

/** Returns the order, expense and stock rows of `visit`, and a task that shares the order as text. */
export function useVisitRecord(visit: Visit): {
  repName?: string;
  entries: RecordEntry[];
  share: Task;
} {
  const { t } = useTranslation(['visit', 'corrections']);
  const format = useFormats();
  const { team } = useIdentity();
  const { handoff } = usePlatform();
  const isCorrected = visit.orderCorrections.length > 0;
  const replacedLines = isCorrected ? getOriginalOrderLines(visit) : [];
  const names = useLocal(
    readVisitNames,
    visit.userId,
    [...visit.orderLines, ...replacedLines].map(({ productId }) => productId),
  );
  const reference = orderReference(visit);
  const orderTitle = t(isCorrected ? 'corrections:order.correctedReference' : 'record.order', {
    reference,
  });
  const total = format.money(visit.orderTotal);

  const toOrderRow = ({
    productId,
    productName,
    qty,
    unitPrice,
    lineTotal,
  }: OrderLine): RecordRow => ({
    title: productName,
    body: joinWithDots(
      t('record.times', { qty, price: format.money(unitPrice) }),
      names?.products.get(productId)?.unit,
    ),
    value: format.money(lineTotal),
  });
  const buildOrderSection = (heading: string, lines: readonly OrderLine[]): RecordEntry[] => {
    const totalRow = { title: t('record.total'), value: format.money(calculateOrderTotal(lines)) };
    return lines.length > 0 ? buildSection(heading, [...lines.map(toOrderRow), totalRow]) : [];
  };

  const share = useAction(async () => {
    const lines = visit.orderLines.map(({ productId, productName, qty, unitPrice, lineTotal }) => {
      const unit = names?.products.get(productId)?.unit;
      const name = unit ? t('share.withUnit', { name: productName, unit }) : productName;
      return t('share.line', {
        qty,
        name,
        price: format.money(unitPrice),
        total: format.money(lineTotal),
      });
    });
    const header = [orderTitle, joinWithDots(visit.customerName, format.day(visit.date, 'dated'))];
    const footer = [t('share.total', { total }), joinWithDots(names?.repName, team.name)];
    const text = [header, lines, footer].map((part) => part.join('\n')).join('\n\n');
    if ((await handoff.shareText(text)) === 'copied') showSuccessToast(t('share.copied'));
  });

  const entries = [
    ...buildOrderSection(orderTitle, visit.orderLines),
    ...buildOrderSection(t('corrections:order.originalReference', { reference }), replacedLines),
    ...buildSection(
      t('steps.expenses'),
      visit.expenseLines.map(({ type, note, amount }) => ({
        title: t(`expenses.types.${type}`),
        body: note,
        value: format.money(amount),
      })),
    ),
    ...buildSection(
      t('record.stock'),
      visit.stockLines.map(({ productName, qty }) => ({
        title: productName,
        value: qty === 0 ? t('inventory.soldOut') : format.number(qty),
      })),
    ),
  ];
  return { repName: names?.repName, entries, share };
}
