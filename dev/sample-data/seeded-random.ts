import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export type SeededRandom = {
  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number): number;
  drawBoolean(percentage: number): boolean;
  drawElement<T>(values: readonly T[]): T;
  drawId(): string;
};

export function createSeededRandom(seed: number): SeededRandom {
  const generator = mersenne(seed);
  const drawInteger = (minimum: number, maximum: number): number =>
    uniformInt(generator, minimum, maximum);
  const drawHex = (length: number): string =>
    drawInteger(0, 16 ** length - 1)
      .toString(16)
      .padStart(length, "0");
  return {
    drawInteger,
    drawBoolean: (percentage) => drawInteger(1, 100) <= percentage,
    drawElement: <T>(values: readonly T[]) => values[drawInteger(0, values.length - 1)] as T,
    drawId: () => [8, 4, 4, 4, 12].map(drawHex).join("-"),
  };
}
