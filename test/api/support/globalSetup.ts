export default async function runGlobalSetup() {}
