import { describe, expect, it } from 'vitest';
import { findStackAddresses } from './findStackAddresses';

describe('findStackAddresses', () => {
  it('uses the host that served the bundle', () => {
    const addresses = findStackAddresses(
      'http://10.0.2.2:8081/dev/phone/index.bundle?platform=android',
    );
    expect(addresses.mediaUrl).toBe('http://10.0.2.2:9402');
  });

  it("shifts the ports by the offset of Metro's port", () => {
    const addresses = findStackAddresses('http://localhost:8181/dev/phone/index.bundle');
    expect(addresses.mediaUrl).toBe('http://localhost:9502');
  });

  it('refuses a bundle that is embedded in the app', () => {
    expect(() => findStackAddresses('file:///Cuelight.app/main.jsbundle')).toThrow(
      'not served by Metro',
    );
  });
});
