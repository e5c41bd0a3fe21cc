/** A size for text that follows the user's text-size setting, up to `mostTimes` itself. */
export type Scaled = (points: number, mostTimes?: number) => number;
