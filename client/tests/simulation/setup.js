// Reconnect jitter is the only timing in a simulation that the virtual clock does not determine.
Math.random = () => 0.5;
