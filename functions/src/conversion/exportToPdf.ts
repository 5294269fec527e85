import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import type { DeckContent } from './conversionTypes';
import { DeckConversionError, getErrorMessage, isSystemError } from './DeckConversionError';

// Naming the filter keeps LibreOffice from opening the archive as any other format.
const IMPORT_FILTERS = { pptx: 'Impress MS PowerPoint 2007 XML', key: 'Apple Keynote' };

// By default LibreOffice fetches linked URLs and embeds linked local files.
const SECURITY_SETTINGS = [
  'BlockUntrustedRefererLinks',
  'DisableMacrosExecution',
  'DisableActiveContent',
];

export class LibreOfficeMissingError extends DeckConversionError {
  constructor() {
    super(
      'conversionFailed',
      'LibreOffice (soffice) is not on PATH. PPTX and Keynote files need it; PDF files do not.',
    );
  }
}

async function createProfile(profileDirectory: string): Promise<void> {
  const items = SECURITY_SETTINGS.map(
    (name) =>
      '<item oor:path="/org.openoffice.Office.Common/Security/Scripting">' +
      `<prop oor:name="${name}" oor:op="fuse"><value>true</value></prop></item>`,
  );
  await mkdir(join(profileDirectory, 'user'), { recursive: true });
  await writeFile(
    join(profileDirectory, 'user', 'registrymodifications.xcu'),
    `<?xml version="1.0" encoding="UTF-8"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
${items.join('\n')}
</oor:items>`,
  );
}

function createExportFilter(pageRange: string | undefined): string {
  const disabled = { type: 'boolean', value: 'false' };
  const filterOptions = {
    // Resampling images is the slowest part of the export, and PDFium scales them anyway.
    ReduceImageResolution: disabled,
    ExportHiddenSlides: disabled,
    ExportNotes: disabled,
    UseTaggedPDF: disabled,
    PageRange: pageRange && { type: 'string', value: pageRange },
  };
  return `pdf:impress_pdf_Export:${JSON.stringify(filterOptions)}`;
}

export interface BatchFile {
  deckPath: string;
  pageRange?: string;
}

interface ExportOptions extends BatchFile {
  sourceType: DeckContent['sourceType'];
  workDirectory: string;
  fontConfigurationPath: string;
}

/** Converts a deck with LibreOffice, deletes it and returns the path of the PDF. */
export async function exportToPdf(options: ExportOptions): Promise<string> {
  const { deckPath, pageRange, sourceType, workDirectory, fontConfigurationPath } = options;
  // LibreOffice instances that share a profile hand their work to the first one.
  const profileDirectory = join(workDirectory, 'profile');
  await createProfile(profileDirectory);

  const commandArguments = [
    `-env:UserInstallation=${pathToFileURL(profileDirectory)}`,
    '--headless',
    '--norestore',
    `--infilter=${IMPORT_FILTERS[sourceType]}`,
    ...['--convert-to', createExportFilter(pageRange), '--outdir', workDirectory, deckPath],
  ];
  // LibreOffice parses untrusted files, so it gets none of the server's secrets.
  const env = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    TMPDIR: workDirectory,
    FONTCONFIG_FILE: fontConfigurationPath,
  };
  try {
    await promisify(execFile)('soffice', commandArguments, { env, cwd: workDirectory });
  } catch (error) {
    throw isSystemError(error, 'ENOENT')
      ? new LibreOfficeMissingError()
      : new DeckConversionError('conversionFailed', getErrorMessage(error), { cause: error });
  }

  // LibreOffice exits with 0 when it cannot load a file.
  const pdfPath = join(workDirectory, `${parse(deckPath).name}.pdf`);
  if (!existsSync(pdfPath)) {
    throw new DeckConversionError('conversionFailed', 'LibreOffice could not load the deck');
  }
  // On Cloud Run the temporary directory counts as memory.
  await rm(deckPath);
  return pdfPath;
}
