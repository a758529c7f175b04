/** Each halves into a whole number, for the line through the middle. */
const ROUND_STEPS = [10, 12, 16, 20, 24, 30, 40, 50, 60, 80];

/** The round figure at the top of a chart whose tallest bar is `most`. */
export function scaleTop(most: number): number {
  return ROUND_STEPS.find((step) => step >= most) ?? 10 * scaleTop(most / 10);
}
