import { readdir } from 'node:fs/promises';
import * as z from 'zod';
import { PROJECT_ID } from '../../dev/stack/addresses';
import { getAdminAuth } from '../../functions/src/core/firebaseAdmin';
import { testStack } from './testStack';

const queryResultSchema = z.array(
  z.object({ document: z.looseObject({ name: z.string() }).optional() }),
);

interface StoredItem {
  name: string;
  content: string;
}

/** Every document at any depth, also those whose parent is gone. */
async function listDocuments(): Promise<StoredItem[]> {
  const databasePath = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(`${testStack.firestoreUrl}/v1/${databasePath}:runQuery`, {
    method: 'POST',
    // The emulator's documented token for access without rules.
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return queryResultSchema.parse(await response.json()).flatMap(({ document }) =>
    document
      ? [
          {
            name: document.name.slice(databasePath.length + 1),
            content: JSON.stringify(document),
          },
        ]
      : [],
  );
}

async function listAuthUsers(pageToken?: string): Promise<StoredItem[]> {
  const page = await getAdminAuth().listUsers(1_000, pageToken);
  const users = page.users.map((user) => ({
    name: `auth:${user.uid}`,
    content: JSON.stringify(user),
  }));
  return page.pageToken ? [...users, ...(await listAuthUsers(page.pageToken))] : users;
}

/** Skips a directory that another test deletes meanwhile. */
async function listMediaPaths(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { withFileTypes: true }).catch((error: unknown) => {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return [];
    throw error;
  });
  const paths = await Promise.all(
    entries.map(async (entry) => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory() ? [entryPath, ...(await listMediaPaths(entryPath))] : [entryPath];
    }),
  );
  return paths.flat();
}

async function listMediaItems(): Promise<StoredItem[]> {
  return (await listMediaPaths(testStack.mediaDirectory)).map((mediaPath) => {
    const relativePath = mediaPath.slice(testStack.mediaDirectory.length + 1);
    return { name: `media:${relativePath}`, content: relativePath };
  });
}

/** Names each document, Auth user and media path that contains one of `searchTerms`. */
export async function findStoredData(searchTerms: string[]): Promise<string[]> {
  const items = await Promise.all([listDocuments(), listAuthUsers(), listMediaItems()]);
  return items
    .flat()
    .filter(({ content }) => searchTerms.some((term) => content.includes(term)))
    .map(({ name }) => name)
    .sort();
}
