export default async function runGlobalTeardown() {}
