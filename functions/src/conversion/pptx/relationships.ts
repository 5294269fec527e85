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

function resolvePartName(relationshipPartName: string, relationship: Element): string {
  const baseDirectory = posix.dirname(posix.dirname(relationshipPartName));
  return posix.resolve('/', baseDirectory, relationship.getAttribute('Target') ?? '').slice(1);
}

function getRelationshipPartName(partName: string): string {
  const { dir, base } = posix.parse(partName);
  return posix.join(dir, '_rels', `${base}.rels`);
}

function listRelationshipParts(archive: Archive): string[] {
  return [...archive.keys()].filter((name) => /\.rels$/i.test(name));
}

async function readRelationshipPart(archive: Archive, name: string): Promise<Relationship[]> {
  return findElements(parseXml(await readPart(archive, name)), 'Relationship')
    .filter((relationship) => !isExternal(relationship))
    .map((relationship) => ({
      id: relationship.getAttribute('Id') ?? '',
      type: getType(relationship),
      partName: resolvePartName(name, relationship),
    }));
}

async function editRelationshipPart(
  archive: Archive,
  name: string,
  editRelationship: (relationship: Element) => void,
): Promise<void> {
  const root = parseXml(await readPart(archive, name));
  findElements(root, 'Relationship').forEach(editRelationship);
  setPart(archive, name, serializeXml(root));
}

/** Returns the relationships of a part that point to other parts. */
export async function readRelationships(
  archive: Archive,
  partName: string,
): Promise<Relationship[]> {
  const name = getRelationshipPartName(partName);
  return archive.has(name) ? readRelationshipPart(archive, name) : [];
}

/** Returns every part that a relationship points to. */
export async function listTargetParts(archive: Archive): Promise<Set<string>> {
  const partNames = new Set<string>();
  for (const name of listRelationshipParts(archive)) {
    (await readRelationshipPart(archive, name)).forEach(({ partName }) => partNames.add(partName));
  }
  return partNames;
}

/** Removes all relationships of a part but those of one type. */
export async function keepRelationships(
  archive: Archive,
  partName: string,
  type: string,
): Promise<void> {
  const name = getRelationshipPartName(partName);
  if (archive.has(name)) {
    await editRelationshipPart(archive, name, (relationship) => {
      if (getType(relationship) !== type) {
        removeNode(relationship);
      }
    });
  }
}

/** Removes links to files and URLs, and the embedded media and documents that are not drawn. */
export async function removeUnrenderedTargets(archive: Archive): Promise<void> {
  for (const name of listRelationshipParts(archive)) {
    await editRelationshipPart(archive, name, (relationship) => {
      if (UNRENDERED_TYPES.has(getType(relationship))) {
        archive.delete(resolvePartName(name, relationship));
        removeNode(relationship);
      } else if (isExternal(relationship)) {
        // The relationship stays so that hyperlinks keep their style.
        relationship.setAttribute('Target', 'about:blank');
      }
    });
  }
}
