import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof createRandom>;

/** Uses the Mersenne Twister because its first outputs are uncorrelated for consecutive seeds. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);

  function sampleUniform(minimum: number, maximum: number): number {
    return minimum + (maximum - minimum) * uniformFloat32(generator);
  }

  return {
    sampleUniform,
    sampleLogUniform: (minimum: number, maximum: number) =>
      Math.exp(sampleUniform(Math.log(minimum), Math.log(maximum))),
    /** Both bounds are inclusive. */
    sampleInteger: (minimum: number, maximum: number) => uniformInt(generator, minimum, maximum),
    /** The Box-Muller transform, with a mean of 0. */
    sampleNormal: (standardDeviation: number) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - sampleUniform(0, 1))) *
      Math.cos(sampleUniform(0, 2 * Math.PI)),
    sampleBoolean: (probability: number) => sampleUniform(0, 1) < probability,
    sampleElement: <Element>(elements: readonly Element[]) =>
      elements[uniformInt(generator, 0, elements.length - 1)]!,
  };
}
