import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270108) });

// Reconnect jitter is the only timing in a simulation that the virtual clock does not determine.
Math.random = () => 0.5;
