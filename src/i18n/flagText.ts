import type { TFunction } from 'i18next';
import type { Flag } from '../domain/flags';
import { isInaccurate } from '../domain/geo';
import type { Formats } from './formats';

/** A flag in plain words, with its evidence. */
export function flagText(flag: Flag, t: TFunction, format: Formats): string {
  switch (flag.kind) {
    case 'out_of_range':
    case 'pin_moved':
    case 'pin_moved_since':
      return t(`flags.${flag.kind}`, { distance: format.distance(flag.distanceM) });
    case 'weak_fix':
      return isInaccurate(flag.accuracyM)
        ? t('flags.weak_fix_accuracy', { distance: format.distance(flag.accuracyM ?? 0) })
        : t('flags.weak_fix');
    case 'wrong_clock':
    case 'clock_ran_back':
      return t(`flags.${flag.kind}`, { minutes: flag.minutes });
    case 'price_changed':
      return t('flags.price_changed', {
        product: flag.productName,
        price: format.money(flag.unitPrice),
        listed: format.money(flag.listPrice),
      });
    case 'old_price':
      return t('flags.old_price', {
        product: flag.productName,
        price: format.money(flag.listPrice),
        listed: format.money(flag.currentPrice),
      });
    case 'inactive_product':
      return t('flags.inactive_product', { product: flag.productName });
    default:
      return t(`flags.${flag.kind}`);
  }
}
