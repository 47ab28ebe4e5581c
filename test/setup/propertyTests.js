const fc = require('fast-check');

// PROPERTY_TEST_SEED explores other inputs; the default keeps every run reproducible.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_TEST_SEED ?? 1) });
