import { posix } from 'node:path';
import type { Element } from '@xmldom/xmldom';
import { type Archive, readPart, setPart } from '../archive/readArchive';
import { findElements, parseXml, removeNode, serializeXml } from '../archive/xml';

export const PACKAGE_ROOT = '';

// Slides hold a picture of each of these, and LibreOffice would load or run the original.
const UNRENDERED_TYPES = new Set(['audio', 'media', 'oleObject', 'package', 'vbaProject', 'video']);

export interface Relationship {
  id: string;
  /** The last segment of the type URI, such as `slide` or `notesSlide`. */
  type: string;
  partName: string;
}

function getType(relationship: Element): string {
  return posix.basename(relationship.getAttribute('Type') ?? '');
}

function isExternal(relationship: Element): boolean {
  return (relationship.getAttribute('TargetMode') ?? 'Internal') !== 'Internal';
}

function resolvePartName(baseDirectory: string, relationship: Element): string {
  return posix.resolve('/', baseDirectory, relationship.getAttribute('Target') ?? '').slice(1);
}

/** Returns the relationships of a part that point to other parts. */
export async function readRelationships(
  archive: Archive,
  partName: string,
): Promise<Relationship[]> {
  const { dir, base } = posix.parse(partName);
  const name = posix.join(dir, '_rels', `${base}.rels`);
  if (!archive.has(name)) {
    return [];
  }
  return findElements(parseXml(await readPart(archive, name)), 'Relationship')
    .filter((relationship) => !isExternal(relationship))
    .map((relationship) => ({
      id: relationship.getAttribute('Id') ?? '',
      type: getType(relationship),
      partName: resolvePartName(dir, relationship),
    }));
}

/** Removes links to files and URLs, and the embedded media and documents that are not drawn. */
export async function removeUnrenderedTargets(archive: Archive): Promise<void> {
  for (const name of [...archive.keys()].filter((key) => /\.rels$/i.test(key))) {
    const root = parseXml(await readPart(archive, name));
    const baseDirectory = posix.dirname(posix.dirname(name));
    for (const relationship of findElements(root, 'Relationship')) {
      if (UNRENDERED_TYPES.has(getType(relationship))) {
        archive.delete(resolvePartName(baseDirectory, relationship));
        removeNode(relationship);
      } else if (isExternal(relationship)) {
        // The relationship stays so that hyperlinks keep their style.
        relationship.setAttribute('Target', 'about:blank');
      }
    }
    setPart(archive, name, serializeXml(root));
  }
}
