/** Returns the last whole amount before the line through two failing amounts reaches an excess of 0. */
function extrapolateLimit(near: number, far: number, getExcess: (amount: number) => number): number {
  const slope = (getExcess(far) - getExcess(near)) / (far - near);
  const root = near - getExcess(near) / slope;
  return far > near ? Math.ceil(root) - 1 : Math.floor(root) + 1;
}

/**
 * Returns the last amount, going from `passingAmount` to `failingAmount`, whose excess is negative.
 * `getExcess` must be monotonic between the two, and should cache its results.
 *
 * Income is piecewise linear in each amount, so a secant step usually lands on the limit. A step that
 * would leave the bracket, as at a discontinuity, is replaced by bisection.
 */
export function findLastPassingAmount(
  passingAmount: number,
  failingAmount: number,
  getExcess: (amount: number) => number,
): number {
  const direction = Math.sign(failingAmount - passingAmount);
  let passing = passingAmount;
  let failing = failingAmount;
  let estimate = NaN;

  while (Math.abs(failing - passing) > 1) {
    const secantStep = estimate === passing ? passing + direction : estimate;
    const isInBracket = secantStep > Math.min(passing, failing) && secantStep < Math.max(passing, failing);
    const candidate = isInBracket ? secantStep : Math.floor((passing + failing) / 2);
    if (getExcess(candidate) < 0) {
      passing = candidate;
    } else {
      estimate = extrapolateLimit(candidate, failing, getExcess);
      failing = candidate;
    }
  }
  return passing;
}
