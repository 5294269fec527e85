rules_version = '2';

// Whatever no rule allows is denied. The numbers repeat domain/limits.ts, and
// test/rules/limits.test.ts keeps them equal.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // Audience and projector identities never have an e-mail.
    function isPresenter() {
      return isSignedIn() && 'email' in request.auth.token;
    }

    function isOwner(data) {
      return isPresenter() && data.ownerId == request.auth.uid;
    }

    // A missing document is readable, so that its listener sees the deletion.
    function isOwnerOrMissing() {
      return isPresenter() && (resource == null || isOwner(resource.data));
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isIntInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isTitle(value) {
      return isText(value, 1, 120);
    }

    function isSlideIndex(value) {
      return isIntInRange(value, 0, 299);
    }

    function isChoiceList(choices, optionCount) {
      return choices is list
        && choices.size() > 0
        && choices.toSet().size() == choices.size()
        && optionCount > 0
        && [0, 1, 2, 3, 4, 5, 6, 7][0:optionCount].hasAll(choices);
    }

    match /users/{userId} {
      allow get: if isPresenter() && isUser(userId);
      allow update: if isPresenter() && isUser(userId)
        && changesOnly(['displayName'])
        && isText(request.resource.data.displayName, 0, 60);
    }

    match /decks/{deckId} {
      allow read: if isOwnerOrMissing();
      allow update: if isOwner(resource.data)
        && changesOnly(['title'])
        && isTitle(request.resource.data.title);

      match /revisions/{revisionId}/slides/{slideIndex} {
        allow read: if isOwner(get(/databases/$(database)/documents/decks/$(deckId)).data);
        // A talk that is live keeps its slides when the deck is deleted.
        allow read: if isOwner(get(/databases/$(database)/documents/retiredRevisions/$(revisionId)).data);
        allow update: if isOwner(resource.data)
          && changesOnly(['speakerNotes'])
          && isText(request.resource.data.speakerNotes, 0, 10000);
      }
    }

    match /pollSets/{pollSetId} {
      function isValidPollSet(pollSet) {
        return isTitle(pollSet.title) && pollSet.pollCount is int && pollSet.pollCount >= 0;
      }

      allow read: if isOwnerOrMissing();
      // The profile must exist, since a deleted account's token stays valid for up to an hour.
      allow create: if isOwner(request.resource.data)
        && exists(/databases/$(database)/documents/users/$(request.auth.uid))
        && hasExactKeys(request.resource.data, [
          'ownerId', 'title', 'deckId', 'pollCount', 'permanentLinkSlug', 'createdAt', 'lastUsedAt'
        ])
        && isValidPollSet(request.resource.data)
        && request.resource.data.deckId == null
        && request.resource.data.permanentLinkSlug == null
        && request.resource.data.createdAt == request.time
        && request.resource.data.lastUsedAt == null;
      allow update: if isOwner(resource.data)
        && changesOnly(['title', 'pollCount'])
        && isValidPollSet(request.resource.data);

      match /polls/{pollId} {
        function getPollSetPath() {
          return /databases/$(database)/documents/pollSets/$(pollSetId);
        }

        function isOption(options, index) {
          return index >= options.size() || isText(options[index], 1, 80);
        }

        function isOptionList(options) {
          return options is list && options.size() >= 2 && options.size() <= 8
            && isOption(options, 0) && isOption(options, 1) && isOption(options, 2)
            && isOption(options, 3) && isOption(options, 4) && isOption(options, 5)
            && isOption(options, 6) && isOption(options, 7);
        }

        function hasOptionsOfType(poll) {
          return (poll.type == 'multi' && isOptionList(poll.options))
            || (poll.type == 'truefalse' && poll.options == ['True', 'False'])
            || (poll.type == 'rating' && poll.options == ['1', '2', '3', '4', '5'])
            || (poll.type == 'open' && poll.options == []);
        }

        function isValidQuiz(poll) {
          return poll.type in ['multi', 'truefalse']
            && !poll.hasAnonymousResults
            && hasExactKeys(poll.quiz, ['correctChoices', 'timeLimitSeconds'])
            && isChoiceList(poll.quiz.correctChoices, poll.options.size())
            && (poll.quiz.timeLimitSeconds == null
              || isIntInRange(poll.quiz.timeLimitSeconds, 5, 300));
        }

        function isValidPoll(poll) {
          return hasExactKeys(poll, [
              'ownerId', 'afterSlideIndex', 'order', 'type', 'question', 'options', 'allowMultiple',
              'hasAnonymousResults', 'showResultsToAudience', 'isWordCloud', 'quiz'
            ])
            && (poll.afterSlideIndex == null || isSlideIndex(poll.afterSlideIndex))
            && poll.order is number
            && isText(poll.question, 1, 200)
            && hasOptionsOfType(poll)
            && (poll.allowMultiple == false || (poll.allowMultiple == true && poll.type == 'multi'))
            && (poll.isWordCloud == false || (poll.isWordCloud == true && poll.type == 'open'))
            && poll.hasAnonymousResults is bool
            && poll.showResultsToAudience is bool
            && (poll.quiz == null || isValidQuiz(poll));
        }

        allow read, delete: if isOwner(get(getPollSetPath()).data);
        // getAfter lets one batch create a poll set together with its polls.
        allow create, update: if isOwner(request.resource.data)
          && isOwner(getAfter(getPollSetPath()).data)
          && isValidPoll(request.resource.data);
      }
    }

    match /leads/{leadId} {
      allow read: if isOwnerOrMissing();
    }

    match /recordings/{recordingId} {
      allow read: if isOwnerOrMissing();
    }

    match /projectors/{userId} {
      allow get: if isUser(userId);
    }

    // Whoever is signed in and has the unguessable session id is a session reader. Their read
    // rules use no get(), which would be billed for every listener.
    match /sessions/{sessionId} {
      function getSession() {
        return get(/databases/$(database)/documents/sessions/$(sessionId)).data;
      }

      function getSessionChild(collection, documentId) {
        return get(/databases/$(database)/documents/sessions/$(sessionId)/$(collection)/$(documentId)).data;
      }

      function isSessionOwner() {
        return isPresenter() && isOwner(getSession());
      }

      function isPairedProjector() {
        return isSignedIn()
          && get(/databases/$(database)/documents/projectors/$(request.auth.uid)).data.sessionId == sessionId;
      }

      function isPresent(participant) {
        return !participant.isBlocked
          && request.time < participant.lastSeenAt + duration.value(60000, 'ms');
      }

      function isPresentParticipant(participantId) {
        return isUser(participantId) && isPresent(getSessionChild('participants', participantId));
      }

      function isValidVideo(video) {
        return hasExactKeys(video, ['url', 'title', 'thumbnailUrl'])
          && isText(video.url, 1, 2000)
          && isText(video.title, 0, 2000)
          && (video.thumbnailUrl == null || isText(video.thumbnailUrl, 1, 2000));
      }

      // The exact keys keep speaker notes away from the audience.
      function isPublicSlide(slide) {
        return hasExactKeys(slide, ['index', 'imagePath', 'width', 'height', 'text', 'video'])
          && isSlideIndex(slide.index)
          && isText(slide.imagePath, 1, 2000)
          && slide.width is int
          && slide.height is int
          && isText(slide.text, 0, 4000)
          && (slide.video == null || isValidVideo(slide.video));
      }

      function isSettingsChange(session) {
        return changesOnly([
            'isScreenBlank', 'requiresQuestionApproval', 'isSlideSharingEnabled',
            'areReactionsEnabled', 'identityRequirement', 'lastActiveAt'
          ])
          && session.requiresQuestionApproval is bool
          && session.isSlideSharingEnabled is bool
          && session.areReactionsEnabled is bool
          && session.identityRequirement in ['none', 'name', 'studentId'];
      }

      function isSlideChange(session) {
        return changesOnly([
            'currentSlide', 'slide', 'nextImagePath', 'slideVersion', 'slideChangedByDeviceId',
            'isScreenBlank', 'lastActiveAt'
          ])
          && session.slideVersion == resource.data.slideVersion + 1
          && isIntInRange(session.currentSlide, 0, session.pageCount - 1)
          && isPublicSlide(session.slide)
          && session.slide.index == session.currentSlide
          && (session.nextImagePath == null || isText(session.nextImagePath, 1, 2000))
          && isText(session.slideChangedByDeviceId, 1, 64);
      }

      allow get: if isSignedIn();
      allow list: if isOwner(resource.data);
      allow update: if isOwner(resource.data)
        && resource.data.status == 'live'
        && request.resource.data.lastActiveAt == request.time
        && request.resource.data.isScreenBlank is bool
        && (isSettingsChange(request.resource.data) || isSlideChange(request.resource.data));
      // Slide links outlive the talk, so sharing can be turned off afterwards too.
      allow update: if isOwner(resource.data)
        && changesOnly(['isSlideSharingEnabled'])
        && request.resource.data.isSlideSharingEnabled is bool;

      match /shownSlides/{slideIndex} {
        allow read: if isSignedIn();
        allow create, update: if isSessionOwner()
          && isPublicSlide(request.resource.data)
          && string(request.resource.data.index) == slideIndex;
      }

      match /slideVisits/{visitId} {
        allow create: if isSessionOwner()
          && hasExactKeys(request.resource.data, ['slideIndex', 'shownAt'])
          && isSlideIndex(request.resource.data.slideIndex)
          && request.resource.data.shownAt == request.time;
      }

      match /phones/{deviceId} {
        allow create, update: if isSessionOwner() && request.resource.data.size() == 0;
      }

      match /metrics/audience {
        allow get: if isSessionOwner() || isPairedProjector();
      }

      match /participants/{participantId} {
        allow get: if isUser(participantId);
        allow read: if isSessionOwner();
        // After presence has expired only joinSession renews it, which checks the audience limit.
        allow update: if isUser(participantId)
          && isPresent(resource.data)
          && changesOnly(['lastSeenAt'])
          && request.resource.data.lastSeenAt == request.time;
      }

      // Only counted, by the server. The presenter could match a name to an anonymous answer by
      // the time of this write, so nobody reads it.
      match /activity/{participantId} {
        allow create: if isPresentParticipant(participantId)
          && request.resource.data.keys().hasOnly(['hasAnswered', 'hasReacted'])
          && request.resource.data.values().toSet() == [true].toSet();
        allow update: if isPresentParticipant(participantId)
          && changesOnly(['hasAnswered', 'hasReacted'])
          && request.resource.data.values().toSet() == [true].toSet();
      }

      match /pollRuns/{runId} {
        allow read: if isSessionOwner();

        match /openAnswers/{answerId} {
          allow read: if isSessionOwner();
        }

        match /responses/{participantId} {
          function isAnswerTo(run, response) {
            return run.options.size() == 0
              ? response.choices == null && isText(response.text, 1, 280)
              : response.text == null
                && isChoiceList(response.choices, run.options.size())
                && (run.allowMultiple || response.choices.size() == 1);
          }

          function isAcceptedBy(run, response) {
            return run.state == 'open'
              && (run.closesAt == null || request.time < run.closesAt)
              && isAnswerTo(run, response);
          }

          allow get: if isUser(participantId);
          allow create: if isPresentParticipant(participantId)
            && hasExactKeys(request.resource.data, [
              'choices', 'text', 'idempotencyKey', 'isPublished', 'createdAt'
            ])
            && isText(request.resource.data.idempotencyKey, 8, 64)
            && request.resource.data.isPublished == false
            && request.resource.data.createdAt == request.time
            && isAcceptedBy(getSessionChild('pollRuns', runId), request.resource.data);
        }
      }

      match /publicResults/{runId} {
        allow get: if isSignedIn();
      }

      match /projectorResults/{runId} {
        allow get: if isSessionOwner() || isPairedProjector();
      }

      match /questions/{questionId} {
        function isPublicQuestion(question) {
          return question.state in ['visible', 'answered'];
        }

        allow get: if isSignedIn() && isPublicQuestion(resource.data);
        allow list: if isSignedIn() && isPublicQuestion(resource.data) && request.query.limit <= 200;
        allow read: if isUser(resource.data.participantId) || isSessionOwner();

        match /upvotes/{participantId} {
          allow get: if isUser(participantId);
          allow create: if isPresentParticipant(participantId)
            && hasExactKeys(request.resource.data, ['createdAt'])
            && request.resource.data.createdAt == request.time
            && isPublicQuestion(getSessionChild('questions', questionId))
            && getSession().status == 'live';
        }
      }

      match /reactions/{reactionId} {
        function isReactionAccepted(session, reaction) {
          return session.status == 'live'
            && isIntInRange(reaction.slideIndex, 0, session.pageCount - 1)
            && (reaction.kind == 'share'
              || (session.areReactionsEnabled
                && reaction.kind in ['like', 'love', 'insight', 'confused']));
        }

        function getReactionId(reaction) {
          return string(reaction.slideIndex) + '_' + reaction.kind + '_' + request.auth.uid;
        }

        allow create: if isSignedIn()
          && isPresentParticipant(request.auth.uid)
          && hasExactKeys(request.resource.data, ['slideIndex', 'kind'])
          && reactionId == getReactionId(request.resource.data)
          && isReactionAccepted(getSession(), request.resource.data);
      }

      match /reactionCounts/{slideIndex} {
        allow read: if isSessionOwner();
      }

      match /scores/{participantId} {
        allow get: if isUser(participantId);
        allow read: if isSessionOwner();
      }
    }
  }
}
