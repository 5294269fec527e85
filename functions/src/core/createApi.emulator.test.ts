import { defineOperation, emptySchema } from '@cuelight/domain/operations/defineOperation';
import { getServerTimeOperation } from '@cuelight/domain/operations/projector';
import { endSessionOperation, joinSessionOperation } from '@cuelight/domain/operations/sessions';
import { expect, it } from 'vitest';
import { createClient } from '../../../test/support/clients';
import { createAudienceClient } from '../../../test/support/participants';
import { createPresenter } from '../../../test/support/presenters';
import { identifyPublicCaller } from './callers';
import { API_LIMITS, createApi } from './createApi';

it('refuses an audience operation to a caller who is signed out', async () => {
  await expect(createClient().call(joinSessionOperation, { code: 'K7M4QX' })).rejects.toMatchObject(
    { code: 'unauthenticated' },
  );
});

it('refuses a presenter operation to an identity without an e-mail', async () => {
  const client = await createAudienceClient();
  await expect(client.call(endSessionOperation, { sessionId: 'session' })).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

it("does not route a presenter operation through the audience's function", async () => {
  const client = await createAudienceClient();
  const operation = defineOperation({
    ...endSessionOperation,
    access: 'audience',
    output: emptySchema,
  });
  await expect(client.call(operation, { sessionId: 'session' })).rejects.toMatchObject({
    code: 'invalidInput',
  });
});

it('refuses an id that is a path', async () => {
  const presenter = await createPresenter();
  await expect(
    presenter.call(endSessionOperation, { sessionId: 'a/participants/b' }),
  ).rejects.toMatchObject({ code: 'invalidInput' });
});

it('refuses a request past maxRequestBytes', async () => {
  const client = await createAudienceClient();
  const padding = 'a'.repeat(API_LIMITS.audience.maxRequestBytes);
  await expect(client.call(getServerTimeOperation, { padding })).rejects.toMatchObject({
    code: 'invalidInput',
  });
});

it('refuses a caller past maxCallsPerMinute', async () => {
  const api = createApi(
    'audience',
    identifyPublicCaller,
    [{ name: 'ping', run: async () => ({}) }],
    {},
  );
  const request = {
    data: { name: 'ping', input: {} },
    rawRequest: { rawBody: '', header: () => '127.0.0.1' },
  };
  for (let index = 0; index < API_LIMITS.audience.maxCallsPerMinute; index += 1)
    await api.run(request);
  await expect(api.run(request)).rejects.toMatchObject({ details: { code: 'rateLimited' } });
});
