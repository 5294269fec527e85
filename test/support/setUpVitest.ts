import { afterAll, vi } from 'vitest';
import { closeClients } from './clients';
import { deleteAdminApps } from './deleteAdminApps';

// The next test file runs in the same process, and may use another project.
afterAll(async () => {
  await closeClients();
  await deleteAdminApps();
  vi.unstubAllEnvs();
});
