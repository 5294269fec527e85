import { afterAll } from 'vitest';
import { closeClients } from './clients';

afterAll(closeClients);
