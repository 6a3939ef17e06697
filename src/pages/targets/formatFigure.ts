import type { Money } from '../../domain/money';
import type { Formats } from '../../i18n/formats';

/** Formats a count, or an amount without its cents. */
export function formatFigure(value: number | Money, format: Formats): string {
  return typeof value === 'number' ? format.number(value) : format.roundMoney(value);
}
