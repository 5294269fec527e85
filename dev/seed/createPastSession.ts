import { closePollOperation, revealQuizOperation } from '@cuelight/domain/operations/polls';
import { setQuestionStateOperation } from '@cuelight/domain/operations/questions';
import { submitFeedbackOperation } from '@cuelight/domain/operations/summaries';
import { REACTION_KINDS } from '@cuelight/domain/reactions';
import { addMinutes, set, subDays } from 'date-fns';
import {
  answerPoll,
  askQuestion,
  joinSession,
  reactToSlide,
  rejoinSession,
  submitLead,
  upvoteQuestion,
  type Participant,
} from '../../test/support/participants';
import { createPoll } from '../../test/support/polls';
import type { Presenter } from '../../test/support/presenters';
import {
  endSession,
  openPoll,
  showSlide,
  startSession,
  type StartedSession,
} from '../../test/support/sessions';
import { backdateSession, type TimeMapping } from './backdateSession';
import {
  PARTICIPANT_NAMES,
  SAMPLE_FEEDBACK,
  SAMPLE_LEADS,
  SAMPLE_TALK,
  type SampleTalkStep,
} from './sampleTalk';

/** Well inside the presence timeout, which a run on a slow machine could otherwise exceed. */
const PRESENCE_RENEWAL_INTERVAL_MS = 20_000;

/** Plays the presenter and the room through the operations and writes that the real clients use. */
class TalkSimulation {
  private readonly participants: Participant[] = [];
  private presenceRenewedAtMs = Date.now();

  constructor(
    private readonly presenter: Presenter,
    private readonly deckId: string,
    private readonly session: StartedSession,
  ) {}

  async playSlide(slideIndex: number, step: SampleTalkStep): Promise<void> {
    if (slideIndex > 0) {
      await showSlide(this.presenter, this.session, slideIndex);
    }
    await this.renewPresence();
    for (const name of PARTICIPANT_NAMES.slice(this.participants.length).slice(
      0,
      step.joinCount ?? 0,
    )) {
      this.participants.push(await joinSession(this.session, name));
    }
    for (const kind of REACTION_KINDS) {
      const reactingParticipants = this.participants.slice(0, step.reactionCounts?.[kind] ?? 0);
      await Promise.all(
        reactingParticipants.map((participant) => reactToSlide(participant, slideIndex, kind)),
      );
    }
    if (step.question) {
      await this.playQuestion(this.getParticipant(slideIndex), step.question);
    }
    if (step.poll) {
      await this.playPoll(slideIndex, step.poll);
    }
  }

  async finish(): Promise<void> {
    await endSession(this.presenter, this.session);
    for (const [index, lead] of SAMPLE_LEADS.entries()) {
      await submitLead(this.getParticipant(index), lead);
    }
    for (const [index, feedback] of SAMPLE_FEEDBACK.entries()) {
      await this.getParticipant(index).call(submitFeedbackOperation, {
        code: this.session.code,
        ...feedback,
      });
    }
  }

  private getParticipant(index: number): Participant {
    const participant = this.participants[index];
    if (!participant) {
      throw new Error(`index ${index} is outside 0..${this.participants.length - 1}`);
    }
    return participant;
  }

  private async renewPresence(): Promise<void> {
    if (Date.now() - this.presenceRenewedAtMs > PRESENCE_RENEWAL_INTERVAL_MS) {
      this.presenceRenewedAtMs = Date.now();
      for (const participant of this.participants) {
        await rejoinSession(participant);
      }
    }
  }

  private async playQuestion(
    author: Participant,
    { text, upvoteCount, isAnswered }: NonNullable<SampleTalkStep['question']>,
  ) {
    const questionId = await askQuestion(author, text);
    const voters = this.participants.filter((voter) => voter !== author).slice(0, upvoteCount);
    await Promise.all(voters.map((voter) => upvoteQuestion(voter, questionId)));
    if (isAnswered) {
      const { sessionId } = this.session;
      await this.presenter.call(setQuestionStateOperation, {
        sessionId,
        questionId,
        state: 'answered',
      });
    }
  }

  private async playPoll(
    afterSlideIndex: number,
    { fields, answers }: NonNullable<SampleTalkStep['poll']>,
  ) {
    const poll = await createPoll(this.presenter, this.deckId, { ...fields, afterSlideIndex });
    const runId = await openPoll(this.presenter, this.session, poll.id);
    await Promise.all(
      answers.map((answer, index) =>
        answerPoll(
          this.getParticipant(index),
          runId,
          typeof answer === 'string' ? answer : [answer],
        ),
      ),
    );
    const closeOperation = poll.quiz ? revealQuizOperation : closePollOperation;
    await this.presenter.call(closeOperation, { sessionId: this.session.sessionId, runId });
  }
}

/** Adds the sample polls to the sample deck, and gives the talk as if it had been yesterday. */
export async function createPastSession(
  presenter: Presenter,
  deckId: string,
): Promise<StartedSession> {
  let actualStartMs = Date.now();
  let pastStart = set(subDays(actualStartMs, 1), { hours: 14, minutes: 0, seconds: 0 });
  const session = await startSession(presenter, deckId);
  const simulation = new TalkSimulation(presenter, deckId, session);

  const mappings: TimeMapping[] = [];
  for (const [slideIndex, step] of SAMPLE_TALK.entries()) {
    await simulation.playSlide(slideIndex, step);
    const actualEndMs = Date.now();
    const pastEnd = addMinutes(pastStart, step.durationMinutes);
    mappings.push({
      actualStartMs,
      actualEndMs,
      pastStartMs: pastStart.getTime(),
      pastEndMs: pastEnd.getTime(),
    });
    actualStartMs = actualEndMs;
    pastStart = pastEnd;
  }

  await simulation.finish();
  await backdateSession(session.sessionId, deckId, mappings);
  return session;
}
