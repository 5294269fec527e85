import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createPdfDeck } from '../../../test/support/conversionFixtures';
import { createTestDirectory, writeTestFile } from '../../../test/support/conversionRuns';

async function runCommand(content: Buffer | string) {
  const outputDirectory = await createTestDirectory();
  const paths = [await writeTestFile(content), outputDirectory];
  const { status } = spawnSync('npm', ['run', 'convert:deck', '--', ...paths]);
  const report: unknown = JSON.parse(await readFile(join(outputDirectory, 'result.json'), 'utf8'));
  return { exitCode: status, report, outputDirectory };
}

describe('npm run convert:deck', () => {
  it('lists the slides in result.json', async () => {
    const { exitCode, report, outputDirectory } = await runCommand(await createPdfDeck(['Hello']));

    expect(exitCode).toBe(0);
    expect(report).toMatchObject({
      status: 'ready',
      error: null,
      pageCount: 1,
      slides: [
        {
          imagePath: join(outputDirectory, 'slide-001-1920.webp'),
          speakerNotes: '',
          text: 'Hello',
        },
      ],
    });
  });

  it('writes the reason of a failure and exits with 1', async () => {
    const { exitCode, report } = await runCommand('not a deck');

    expect(exitCode).toBe(1);
    expect(report).toMatchObject({ status: 'failed', error: 'corrupt', pageCount: 0, slides: [] });
  });
});
