import { getPollsPath } from '@cuelight/domain/firestorePaths';
import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import { collection, disableNetwork, enableNetwork, orderBy, query } from 'firebase/firestore';
import * as z from 'zod';

import { ComponentProviders } from '../../test/support/jest/ComponentProviders';
import { createPoll, createPollSet } from '../../test/support/polls';
import { createPresenter, signInPresenter, type Presenter } from '../../test/support/presenters';
import { getFailureCode } from '../services/errorCodes';
import { useLiveQuery } from './useLiveQuery';

const questionSchema = z.object({ question: z.string() });
const mismatchedSchema = z.object({ question: z.number() });

async function createSetWithPoll(presenter: Presenter, question: string) {
  const pollSetId = await createPollSet(presenter);
  await createPoll(presenter, pollSetId, { question });
  return pollSetId;
}

function renderPollQuery(
  firebase: Presenter,
  initialPollSetId: string,
  schema: z.ZodType = questionSchema,
) {
  return renderHookAsync(
    (pollSetId: string) => {
      const polls = collection(firebase.firestore, getPollsPath(pollSetId));
      return useLiveQuery(query(polls, orderBy('question')), schema);
    },
    {
      initialProps: initialPollSetId,
      wrapper: ({ children }) => (
        <ComponentProviders overrides={{ firebase }}>{children}</ComponentProviders>
      ),
    },
  );
}

describe('useLiveQuery', () => {
  it('keeps the identity of a document that only moved', async () => {
    const presenter = await createPresenter();
    const pollSetId = await createSetWithPoll(presenter, 'B');
    const { result } = await renderPollQuery(presenter, pollSetId);
    await waitFor(() => expect(result.current.data).toHaveLength(1));
    const firstPoll = result.current.data?.[0];

    await act(() => createPoll(presenter, pollSetId, { question: 'A' }));
    await waitFor(() => expect(result.current.data).toHaveLength(2));
    expect(result.current.data?.[1]).toBe(firstPoll);
  });

  it('never shows the result of the previous query', async () => {
    const presenter = await createPresenter();
    const firstSetId = await createSetWithPoll(presenter, 'First');
    const secondSetId = await createSetWithPoll(presenter, 'Second');
    const { result, rerenderAsync } = await renderPollQuery(presenter, firstSetId);
    await waitFor(() => expect(result.current.data).toEqual([{ question: 'First' }]));

    await rerenderAsync(secondSetId);
    expect(result.current.data).not.toEqual([{ question: 'First' }]);
    await waitFor(() => expect(result.current.data).toEqual([{ question: 'Second' }]));
  });

  it('reports an unreachable server as an error, not as an empty list', async () => {
    const presenter = await createPresenter();
    const pollSetId = await createSetWithPoll(presenter, 'A');
    const device = await signInPresenter(presenter);
    await disableNetwork(device.firestore);

    const { result } = await renderPollQuery(device, pollSetId);
    await waitFor(() => expect(getFailureCode(result.current.error)).toBe('unavailable'));
    expect(result.current.data).toBeUndefined();
  });

  it('recovers by itself when the server is reachable again', async () => {
    const presenter = await createPresenter();
    const pollSetId = await createSetWithPoll(presenter, 'A');
    await disableNetwork(presenter.firestore);
    const { result } = await renderPollQuery(presenter, pollSetId);

    await act(() => enableNetwork(presenter.firestore));
    await waitFor(() =>
      expect(result.current).toMatchObject({ data: [{ question: 'A' }], error: null }),
    );
  });

  it('reports a document that does not match the schema', async () => {
    const presenter = await createPresenter();
    const pollSetId = await createSetWithPoll(presenter, 'A');
    const { result } = await renderPollQuery(presenter, pollSetId, mismatchedSchema);
    await waitFor(() => expect(result.current.error).toBeInstanceOf(z.ZodError));
  });
});
