import { rm } from 'node:fs/promises';
import path from 'node:path';

import { Option, program } from 'commander';
import type { Browser } from 'playwright-core';

import { launchBrowser } from '../browser/launchBrowser';
import { VARIANTS } from '../browser/variants';
import type { VariantName } from '../browser/variants';
import { importDirectory } from '../importDirectory';
import { ROOT_DIRECTORY } from '../paths';
import { runWithCleanup } from '../stack/runWithCleanup';
import { SetupError } from '../stack/SetupError';
import { startTemporaryStack } from '../stack/temporaryStack';
import { writeContactSheets } from './contactSheets';
import type { Screenshot } from './contactSheets';
import { runScenario } from './runScenario';
import type { RunOptions } from './runScenario';
import type { Scenario } from './scenario';

const PROBLEM_MAX_LENGTH = 800;
const VARIANT_NAMES = Object.keys(VARIANTS);
const DEFAULT_VARIANT_NAMES: VariantName[] = ['en', 'fr', 'de'];

const options = program
  .name('npm run screenshots --')
  .argument('[files...]', 'names of files in dev/screenshots/scenarios, without .ts')
  .option('--scenario <text>', 'only scenarios whose name contains the text', '')
  .addOption(
    new Option('--variant <names...>').choices(VARIANT_NAMES).default(DEFAULT_VARIANT_NAMES),
  )
  .addOption(
    new Option('--scale <factor>', 'pixels per point').choices(['1', '2', '3']).default('1'),
  )
  .option('--url <url>', 'the preview of a running `npm run dev`, instead of a throwaway stack')
  .option('--axe', 'report serious accessibility violations', false)
  .parse()
  .opts<{ scenario: string; variant: VariantName[]; scale: string; url?: string; axe: boolean }>();

async function selectScenarioFiles(fileNames: string[], scenarioText: string) {
  const files = await importDirectory<{ scenarios: Scenario[] }>(path.join(__dirname, 'scenarios'));
  const isSelected = ({ name }: Scenario) =>
    name.toLowerCase().includes(scenarioText.toLowerCase());

  const selectedFiles = files
    .filter(({ name }) => fileNames.length === 0 || fileNames.includes(name))
    .map(({ name, exports }) => ({ name, scenarios: exports.scenarios.filter(isSelected) }))
    .filter(({ scenarios }) => scenarios.length > 0);
  if (selectedFiles.length === 0) {
    throw new SetupError(
      'No scenario matches.',
      `The files are: ${files.map(({ name }) => name).join(', ')}.`,
    );
  }
  return selectedFiles;
}

async function captureScenarios(browser: Browser, scenarios: Scenario[], runOptions: RunOptions) {
  const screenshots: Screenshot[] = [];
  await rm(runOptions.outputDirectory, { recursive: true, force: true });

  for (const scenario of scenarios) {
    const result = await runScenario(browser, scenario, runOptions);
    screenshots.push(...result.screenshots);

    console.log(`  ${result.problems.length === 0 ? 'ok     ' : 'PROBLEM'} ${scenario.name}`);
    for (const problem of result.problems) {
      console.log(problem.slice(0, PROBLEM_MAX_LENGTH).replace(/^/gm, '          '));
      process.exitCode = 1;
    }
  }

  const sheetPaths = await writeContactSheets(browser, screenshots, runOptions);
  sheetPaths.forEach(sheetPath => console.log(`  ${sheetPath}`));
}

void runWithCleanup(async registerCleanup => {
  const files = await selectScenarioFiles(program.args, options.scenario);
  const previewOrigin = options.url
    ? new URL(options.url).origin
    : await startTemporaryStack(registerCleanup);
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());

  for (const variantName of options.variant) {
    for (const { name, scenarios } of files) {
      console.log(`${name} (${variantName})`);
      await captureScenarios(browser, scenarios, {
        previewOrigin,
        variant: VARIANTS[variantName],
        deviceScaleFactor: Number(options.scale),
        outputDirectory: path.join(ROOT_DIRECTORY, 'screenshots', name, variantName),
        isAxeEnabled: options.axe,
      });
    }
  }
});
