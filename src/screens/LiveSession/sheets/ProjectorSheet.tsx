import { parseJoinCode } from '@cuelight/domain/joinCodes';
import { getPageUrl } from '@cuelight/domain/links';
import {
  pairProjectorOperation,
  unpairProjectorsOperation,
} from '@cuelight/domain/operations/projector';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { InlineError } from '../../../components/InlineError';
import type { ModalProps } from '../../../components/ModalLayer';
import { useDependencies } from '../../../contexts/DependenciesProvider';
import { useToast } from '../../../contexts/ToastProvider';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useOperationMutation } from '../../../hooks/useOperationMutation';
import { formatAddress } from '../../../utils/formatAddress';

const pairingFormSchema = z.object({
  pairingCode: z.string().refine((text) => parseJoinCode(text) !== null),
});

export function ProjectorSheet({ sessionId, ...modalProps }: ModalProps & { sessionId: string }) {
  const { t } = useTranslation('remote');
  return (
    <BottomSheet {...modalProps} title={t('projector.title')}>
      <PairingForm sessionId={sessionId} onDone={modalProps.onClose} />
    </BottomSheet>
  );
}

function PairingForm({ sessionId, onDone }: { sessionId: string; onDone: () => void }) {
  const { t } = useTranslation('remote');
  const { webUrl } = useDependencies();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit } = useForm({
    defaultValues: { pairingCode: '' },
    resolver: zodResolver(pairingFormSchema),
  });

  function finishWithMessage(message: string) {
    onDone();
    showToast({ message });
  }
  const pair = useOperationMutation(pairProjectorOperation, {
    onSuccess: () => finishWithMessage(t('projector.paired')),
  });
  const unpair = useOperationMutation(unpairProjectorsOperation, {
    onSuccess: () => finishWithMessage(t('projector.unpaired')),
  });
  const submitForm = () =>
    void handleSubmit(({ pairingCode }) => pair.mutate({ sessionId, pairingCode }))();

  return (
    <>
      <AppText color="mutedText">{t('projector.instructions')}</AppText>
      <AppText variant="title" selectable>
        {formatAddress(getPageUrl(webUrl, 'projector'))}
      </AppText>
      <FormTextField
        control={control}
        name="pairingCode"
        label={t('projector.codeLabel')}
        invalidMessage={t('projector.codeInvalid')}
        error={pair.error && getErrorMessage(pair.error)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('projector.pair')} isLoading={pair.isPending} onPress={submitForm} />
      <InlineError message={unpair.error && getErrorMessage(unpair.error)} />
      <Button
        variant="text"
        size="small"
        label={t('projector.unpair')}
        isLoading={unpair.isPending}
        onPress={() => unpair.mutate({ sessionId })}
      />
    </>
  );
}
