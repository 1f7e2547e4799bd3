/** Returns the options of `fc.assert`. PROPERTY_SEED and PROPERTY_RUNS override them. */
export function getPropertyOptions(defaultRunCount) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 20270108),
    numRuns: Number(process.env.PROPERTY_RUNS ?? defaultRunCount),
  };
}
