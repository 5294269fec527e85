import { MAX_FEEDBACK_COMMENT_LENGTH } from '@cuelight/domain/limits';
import { useState } from 'preact/hooks';
import { Button } from '../../shared/components/Button';
import { FieldError, Form, TextArea } from '../../shared/components/Fields';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useEnvironment } from '../../shared/renderPage';
import { loadConnectedModules } from '../loadConnectedModules';
import { t } from '../translations';
import { SentConfirmation } from './SentConfirmation';
import { StarRatingInput } from './StarRatingInput';

export function FeedbackForm({ code }: { code: string }) {
  const environment = useEnvironment();
  const [rating, setRating] = useState<number | null>(null);
  const [comment, setComment] = useState('');
  const submission = useAsyncAction(async (selectedRating: number) => {
    const { firebase, submitFeedback } = await loadConnectedModules(environment);
    await submitFeedback(firebase, { code, rating: selectedRating, comment });
  });

  if (submission.status === 'succeeded') {
    return (
      <SentConfirmation
        title={t('feedback.sentTitle')}
        description={t('feedback.sentDescription')}
        editLabel={t('feedback.edit')}
        onEdit={submission.reset}
      />
    );
  }
  return (
    <Form onSubmit={() => rating !== null && void submission.run(rating)}>
      <h2>{t('feedback.title')}</h2>
      <StarRatingInput label={t('feedback.title')} rating={rating} onChange={setRating} />
      {rating !== null && (
        <>
          <TextArea
            label={t('feedback.comment')}
            maxLength={MAX_FEEDBACK_COMMENT_LENGTH}
            value={comment}
            onChange={setComment}
          />
          <FieldError message={submission.errorMessage} />
          <Button type="submit" isBusy={submission.status === 'running'}>
            {t('feedback.submit')}
          </Button>
        </>
      )}
    </Form>
  );
}
