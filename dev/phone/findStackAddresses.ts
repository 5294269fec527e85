import { getPorts, getStackAddresses, type StackAddresses } from '../stack/addresses';

/**
 * The stack runs beside the Metro server that served `scriptUrl`, so one debug build works on a
 * simulator (localhost), an Android emulator (10.0.2.2) and a phone on the same network.
 */
export function findStackAddresses(scriptUrl: string): StackAddresses {
  const [, host, metroPort] = /^http:\/\/([^/:]+):(\d+)\//.exec(scriptUrl) ?? [];
  if (host === undefined || metroPort === undefined) {
    throw new Error(`scriptUrl ${scriptUrl} is not served by Metro. Start \`npm run dev\`.`);
  }
  return getStackAddresses(host, Number(metroPort) - getPorts(0).metro);
}
