// npm run convert:deck -- <file> <outputDirectory>
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { ConversionResult } from './conversionTypes';
import { convertDeckFile } from './convertDeckFile';

const USAGE_EXIT_CODE = 2;

function createReport(result: ConversionResult): object {
  if (result.status === 'failed') {
    return { ...result, pageCount: 0, slides: [] };
  }
  const slides = result.slides.map((slide) => ({ imagePath: slide.imagePaths.large, ...slide }));
  return { ...result, error: null, slides };
}

async function runCommand(commandArguments: string[]): Promise<number> {
  // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  const [inputPath, outputDirectory] = commandArguments.map((path) => resolve(baseDirectory, path));
  if (!inputPath || !outputDirectory) {
    console.error('Usage: npm run convert:deck -- <file> <outputDirectory>');
    return USAGE_EXIT_CODE;
  }
  if (!existsSync(inputPath)) {
    console.error(`${inputPath} does not exist`);
    return USAGE_EXIT_CODE;
  }

  const result = await convertDeckFile({ inputPath, outputDirectory });
  const reportPath = join(outputDirectory, 'result.json');
  await writeFile(reportPath, `${JSON.stringify(createReport(result), null, 2)}\n`);
  if (result.status === 'failed') {
    console.error(`Failed (${result.error}): ${result.detail}`);
    return 1;
  }
  console.log(`Converted ${result.pageCount} slides. See ${reportPath}`);
  return 0;
}

runCommand(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
