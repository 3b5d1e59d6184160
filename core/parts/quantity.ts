import { quantity } from '../api/parts';

/** Quantities have three decimal places. Rounding after each sum keeps 5 − 4.3 at 0.7. */
export const roundQuantity = (amount: number) => Math.round(amount * 1000) / 1000;

type TypedQuantity = { qty: number; error?: undefined } | { qty?: undefined; error: string };

/** Reads `4.3` or `4,3`. `1,000` could be one or a thousand, so it is refused. */
export function readQuantity(typed: string): TypedQuantity {
  const text = typed.trim();
  if (/^[1-9]\d{0,2},\d{3}$/.test(text))
    return { error: 'Leave out the comma, or use a full stop for decimals' };
  const parsed = quantity.safeParse(
    /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN,
  );
  return parsed.success
    ? { qty: parsed.data }
    : { error: parsed.error.issues[0]?.message ?? 'Enter a number' };
}

export const describePart = ({ qty, description }: { qty: number; description: string }) =>
  `${qty} × ${description}`;

export const totalQuantity = (rows: readonly { qty: number }[]) =>
  roundQuantity(rows.reduce((sum, { qty }) => sum + qty, 0));
