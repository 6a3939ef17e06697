import { useTranslation } from 'react-i18next';
import { orderReference, type OrderLine, type Visit } from '../../../domain/visits';
import { toastDone } from '../../../feedback/toast';
import { useFormats, useIdentity, usePlatform } from '../../../hooks/contexts';
import { useAction, type Task } from '../../../hooks/useAction';
import { useLocal } from '../../../hooks/useLocal';
import { dotted } from '../../../i18n/formats';
import { readVisitNames } from '../../../services/visits/reads';

interface FigureLine {
  title: string;
  body?: string;
  figure: string;
}

/** A heading, or a line of the card under it. */
export type RecordEntry = { heading: string } | (FigureLine & { first: boolean; last: boolean });

function card(heading: string, lines: readonly FigureLine[]): RecordEntry[] {
  const rows = lines.map((line, index) => ({
    ...line,
    first: index === 0,
    last: index === lines.length - 1,
  }));
  return rows.length > 0 ? [{ heading }, ...rows] : [];
}

/** A visit's order, expenses and stock as one list, and its order as text for the shop. */
export function useVisitRecord(visit: Visit): {
  rep?: string;
  entries: RecordEntry[];
  share: Task;
} {
  const { t } = useTranslation('visit');
  const format = useFormats();
  const { team } = useIdentity();
  const { handoff } = usePlatform();
  const names = useLocal(
    readVisitNames,
    visit.userId,
    visit.orderLines.map(({ productId }) => productId),
  );
  const reference = t('record.order', { reference: orderReference(visit) });
  const total = format.money(visit.orderTotal);

  const ordered = ({
    productId,
    productName,
    qty,
    unitPrice,
    lineTotal,
  }: OrderLine): FigureLine => ({
    title: productName,
    body: dotted(
      t('record.times', { qty, price: format.money(unitPrice) }),
      names?.products.get(productId)?.unit,
    ),
    figure: format.money(lineTotal),
  });
  const order = visit.orderLines.map(ordered);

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
    const head = [reference, dotted(visit.customerName, format.day(visit.date, 'dated'))];
    const foot = [t('share.total', { total }), dotted(names?.rep, team.name)];
    const text = [head, lines, foot].map((part) => part.join('\n')).join('\n\n');
    if ((await handoff.shareText(text)) === 'copied') toastDone(t('share.copied'));
  });

  const entries = [
    ...card(
      reference,
      order.length > 0 ? [...order, { title: t('record.total'), figure: total }] : [],
    ),
    ...card(
      t('steps.expenses'),
      visit.expenseLines.map(({ type, note, amount }) => ({
        title: t(`expenses.types.${type}`),
        body: note,
        figure: format.money(amount),
      })),
    ),
    ...card(
      t('record.stock'),
      visit.stockLines.map(({ productName, qty }) => ({
        title: productName,
        figure: qty === 0 ? t('inventory.soldOut') : format.number(qty),
      })),
    ),
  ];
  return { rep: names?.rep, entries, share };
}
