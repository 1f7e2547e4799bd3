/** Returns the options of `fc.assert`. PROPERTY_RUNS overrides `defaultRunCount`. */
export function getPropertyOptions(defaultRunCount) {
  return { numRuns: Number(process.env.PROPERTY_RUNS ?? defaultRunCount) };
}
