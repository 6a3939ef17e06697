/** An exact, non-negative amount as a decimal string, such as "45.50". */
export type Money = string;

export const NO_MONEY: Money = '0.00';

export function toCents(amount: Money): bigint {
  const pointIndex = amount.indexOf('.');
  if (pointIndex < 0) return BigInt(`${amount}00`);
  return BigInt(amount.slice(0, pointIndex) + amount.slice(pointIndex + 1).padEnd(2, '0'));
}

export function fromCents(cents: bigint): Money {
  const digits = cents.toString().padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sumMoney(amounts: readonly Money[]): Money {
  return fromCents(amounts.reduce((sum, amount) => sum + toCents(amount), 0n));
}

export function lineTotal(qty: number, unitPrice: Money): Money {
  return fromCents(BigInt(qty) * toCents(unitPrice));
}

export function calculateOrderTotal(lines: readonly { qty: number; unitPrice: Money }[]): Money {
  return sumMoney(lines.map(({ qty, unitPrice }) => lineTotal(qty, unitPrice)));
}
