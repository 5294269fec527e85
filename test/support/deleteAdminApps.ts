import { deleteApp, getApps } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** Closes the Admin SDK's connections. Its next use reads the environment again. */
export async function deleteAdminApps(): Promise<void> {
  for (const app of getApps()) {
    await getFirestore(app).terminate();
    await deleteApp(app);
  }
}
