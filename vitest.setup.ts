import fc from 'fast-check';

// A fixed seed makes every property test reproducible. PROPERTY_SEED explores other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
