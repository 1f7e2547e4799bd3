/** Returns the options of `fc.assert`. PROPERTY_SEED and PROPERTY_RUNS override them. */
export function getPropertyOptions(defaultRunCount) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 20270108),
    numRuns: Number(process.env.PROPERTY_RUNS ?? defaultRunCount),
  };
}

/** Reconnect jitter is the only timing that does not come from the seed. */
export function disableReconnectJitter() {
  beforeAll(() => jest.spyOn(Math, 'random').mockReturnValue(0.5));
  afterAll(() => jest.restoreAllMocks());
}
