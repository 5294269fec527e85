import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@cuelight/domain/languages';
import { describe, expect, it } from 'vitest';

// The compiler checks the keys that code uses against English. This checks the other languages.
const LOCALIZATION_DIRECTORIES = ['src/localization', 'web/src/localization'];

function flattenTexts(node: unknown, key = ''): [string, string][] {
  if (typeof node === 'object' && node !== null) {
    return Object.entries(node).flatMap(([name, child]) => flattenTexts(child, `${key}.${name}`));
  }
  return [[key, String(node)]];
}

function readTexts(directory: string, language: string): Map<string, string> {
  const languageDirectory = path.join(directory, language);
  const fileNames = readdirSync(languageDirectory).filter((name) => name.endsWith('.json'));
  return new Map(
    fileNames.flatMap((fileName) => {
      const content = readFileSync(path.join(languageDirectory, fileName), 'utf8');
      return flattenTexts(JSON.parse(content), path.basename(fileName, '.json'));
    }),
  );
}

/** `count` is left out, since a singular form may spell the number out. */
function listPlaceholders(text = ''): string {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)]
    .filter((name) => name !== 'count')
    .sort()
    .join();
}

describe.each(LOCALIZATION_DIRECTORIES)('%s', (directory) => {
  const englishTexts = readTexts(directory, 'en');

  it('has both forms of every plural', () => {
    const incompleteKeys = [...englishTexts.keys()].filter((key) => {
      const stem = /^(.*)_(one|other)$/.exec(key)?.[1];
      return stem && !(englishTexts.has(`${stem}_one`) && englishTexts.has(`${stem}_other`));
    });
    expect(incompleteKeys).toEqual([]);
  });

  describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
    const texts = readTexts(directory, language);

    it('has text for every English key', () => {
      expect([...englishTexts.keys()].filter((key) => !texts.get(key))).toEqual([]);
    });

    it('has no key that English lacks', () => {
      expect([...texts.keys()].filter((key) => !englishTexts.has(key))).toEqual([]);
    });

    it('uses the same placeholders as English', () => {
      const differingKeys = [...texts.keys()].filter(
        (key) => listPlaceholders(texts.get(key)) !== listPlaceholders(englishTexts.get(key)),
      );
      expect(differingKeys).toEqual([]);
    });
  });
});
