import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/**
 * Free fonts for Office and Apple families, as [part of the requested name, substitute]. Matching
 * a part covers PostScript names such as HelveticaNeue-Medium. The first match wins, and the
 * requested font wins where it is installed.
 */
const FONT_SUBSTITUTIONS = [
  // A condensed style of any family needs a narrow substitute.
  ['Condensed', 'Liberation Sans Narrow'],
  // Metric-compatible
  ['Arial Narrow', 'Liberation Sans Narrow'],
  ['Arial', 'Liberation Sans'],
  ['Helvetica', 'Liberation Sans'],
  ['Times', 'Liberation Serif'],
  ['Courier', 'Liberation Mono'],
  ['Calibri', 'Carlito'],
  ['Cambria', 'Caladea'],
  ['Palatino', 'P052'],
  ['Book Antiqua', 'P052'],
  ['Bookman', 'URW Bookman'],
  ['Century Gothic', 'URW Gothic'],
  ['Century Schoolbook', 'C059'],
  ['Menlo', 'DejaVu Sans Mono'],
  // No metric-compatible font is packaged. These are about as wide or narrower, so lines fit.
  ['Monaco', 'DejaVu Sans Mono'],
  ['Consolas', 'Liberation Mono'],
  ['Lucida Console', 'Liberation Mono'],
  ['Andale Mono', 'Liberation Mono'],
  ['Cascadia', 'Liberation Mono'],
  ['Fira Code', 'Liberation Mono'],
  ['JetBrains Mono', 'Liberation Mono'],
  ['Roboto Mono', 'Liberation Mono'],
  ['SF Mono', 'Liberation Mono'],
  ['Source Code', 'Liberation Mono'],
  ['Verdana', 'DejaVu Sans'],
  ['Aptos', 'Carlito'],
  ['Candara', 'Carlito'],
  ['Corbel', 'Carlito'],
  ['Gill Sans', 'Carlito'],
  ['Lato', 'Carlito'],
  ['Myriad', 'Carlito'],
  ['Tw Cen', 'Carlito'],
  ['Impact', 'Liberation Sans Narrow'],
  ['Avenir', 'Liberation Sans'],
  ['Franklin Gothic', 'Liberation Sans'],
  ['Futura', 'Liberation Sans'],
  ['Graphik', 'Liberation Sans'],
  ['Segoe UI', 'Liberation Sans'],
  ['SF Pro', 'Liberation Sans'],
  ['Tahoma', 'Liberation Sans'],
  ['Trebuchet', 'Liberation Sans'],
  ['Baskerville', 'Liberation Serif'],
  ['Didot', 'Liberation Serif'],
  ['Garamond', 'Liberation Serif'],
  ['Hoefler', 'Liberation Serif'],
  ['Canela', 'Caladea'],
  ['Constantia', 'Caladea'],
  ['Georgia', 'Caladea'],
] as const;

function createRule(namePart: string, substitute: string): string {
  return `<match target="pattern">
  <test qual="first" name="family" compare="contains"><string>${namePart}</string></test>
  <edit name="family" mode="append_last" binding="strong"><string>${substitute}</string></edit>
</match>`;
}

/** Writes a fontconfig file that extends the system's, and returns its path. */
export async function writeFontConfiguration(directory: string): Promise<string> {
  const rules = FONT_SUBSTITUTIONS.flatMap(([namePart, substitute]) =>
    [...new Set([namePart, namePart.replaceAll(' ', '')])].map((spelling) =>
      createRule(spelling, substitute),
    ),
  );
  const path = join(directory, 'cuelight-fonts.conf');
  await writeFile(
    path,
    `<?xml version="1.0"?>
<fontconfig>
${rules.join('\n')}
<include ignore_missing="yes">fonts.conf</include>
</fontconfig>`,
  );
  return path;
}
