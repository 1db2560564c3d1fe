/** A fixed-point amount. One won is `UNITS_PER_WON` units, so no intermediate result is rounded. */
export type ExactWon = bigint;

export const MAX_AMOUNT = 100_000_000_000;
export const MONTHS_PER_YEAR = 12;
export const RATE_DECIMALS = 6;

const RATE_SCALE = 10 ** RATE_DECIMALS;
const RATE_DIVISOR = BigInt(RATE_SCALE);

/** Leaves room for two successive rates and one division by a divisor of 12. */
const UNITS_PER_WON = RATE_DIVISOR * RATE_DIVISOR * BigInt(MONTHS_PER_YEAR);

function toScaledRate(rate: number): number {
  return Math.round(rate * RATE_SCALE);
}

export function toExact(won: number): ExactWon {
  return won === 0 ? 0n : BigInt(won) * UNITS_PER_WON;
}

/** Multiplies `amount` by `rate`, which has at most `RATE_DECIMALS` decimals. */
export function applyRate(amount: ExactWon, rate: number): ExactWon {
  return amount === 0n ? 0n : (amount * BigInt(toScaledRate(rate))) / RATE_DIVISOR;
}

/** Equals `applyRate(toExact(won), rate)`, without the division. */
export function multiplyWon(won: number, rate: number): ExactWon {
  return won === 0 ? 0n : BigInt(won) * BigInt(toScaledRate(rate) * RATE_SCALE * MONTHS_PER_YEAR);
}

/** Divides `amount` by `monthCount`, which must be a divisor of 12. */
export function divideByMonths(amount: ExactWon, monthCount: number): ExactWon {
  return amount / BigInt(monthCount);
}

export function minExact(left: ExactWon, right: ExactWon): ExactWon {
  return left < right ? left : right;
}

/** Returns `amount - deduction`, or 0 if that is negative. */
export function subtractClamped(amount: ExactWon, deduction: ExactWon): ExactWon {
  return amount > deduction ? amount - deduction : 0n;
}

export function sumExact(amounts: ExactWon[]): ExactWon {
  return amounts.reduce((total, amount) => total + amount, 0n);
}

export function sumWon(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Returns the part of `amount` that `roundDown` discards. Never negative. */
function getFraction(amount: ExactWon): ExactWon {
  const remainder = amount % UNITS_PER_WON;
  return remainder < 0n ? remainder + UNITS_PER_WON : remainder;
}

export function roundDown(amount: ExactWon): number {
  if (amount === 0n) return 0;
  // BigInt division truncates toward zero.
  return Number((amount < 0n ? amount - getFraction(amount) : amount) / UNITS_PER_WON);
}

/** Returns `won × rate`, rounded half up. Exact while the product is under 9 billion won. */
export function calculateShare(won: number, rate: number): number {
  return Math.floor((won * toScaledRate(rate) + RATE_SCALE / 2) / RATE_SCALE);
}

/** True when `part` is at most `whole × rate`. Exact while that product is under 9 billion won. */
export function isWithinShare(part: number, whole: number, rate: number): boolean {
  return part * RATE_SCALE <= whole * toScaledRate(rate);
}

/** Rounds a non-negative `amount` up to a multiple of `stepWon`. */
export function roundUpToStep(amount: ExactWon, stepWon: number): number {
  const step = toExact(stepWon);
  return Number((amount + step - 1n) / step) * stepWon;
}

/**
 * Rounds `amounts` to whole won so that they add up to their exact sum rounded down
 * (largest remainder method). An amount that is already whole is unchanged.
 */
export function roundPreservingSum(amounts: ExactWon[]): number[] {
  const rounded = amounts.map(roundDown);
  const shortfall = roundDown(sumExact(amounts)) - sumWon(rounded);
  if (shortfall === 0) return rounded;

  const byFraction = amounts
    .map((amount, index) => ({ index, fraction: getFraction(amount) }))
    .sort((left, right) => Number(right.fraction - left.fraction));
  for (const { index } of byFraction.slice(0, shortfall)) rounded[index] += 1;
  return rounded;
}
