import type { PollSet } from '@cuelight/domain/polls';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { DeleteDialog } from '../../components/library/DeleteDialog';
import { DetailHeading } from '../../components/library/DetailHeading';
import { MissingContent } from '../../components/library/MissingContent';
import { NewPollSetDialog } from '../../components/library/NewPollSetDialog';
import { PermanentLinkSheet } from '../../components/library/PermanentLinkSheet';
import { PollSetContent } from '../../components/library/PollSetContent';
import { RenameDialog } from '../../components/library/RenameDialog';
import { StartSessionButton } from '../../components/live/StartSessionButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useModal } from '../../hooks/useModal';
import { usePolls } from '../../hooks/usePolls';
import { usePollSet } from '../../hooks/usePollSets';
import type { AppScreenProps } from '../../navigation/routes';
import type { LibraryItem } from '../../services/library/libraryItems';

export function PollSetScreen({ navigation, route }: AppScreenProps<'PollSet'>) {
  const { pollSetId } = route.params;
  const { t } = useTranslation(['prepare', 'common']);
  const { data: pollSet, error, retry } = usePollSet(pollSetId);
  const polls = usePolls(pollSet ? pollSetId : null);
  const pollCount = polls.data?.length ?? pollSet?.pollCount ?? 0;
  const menu = useModal();
  const linkSheet = useModal();
  const renameDialog = useModal<LibraryItem>();
  const deleteDialog = useModal<LibraryItem>();
  const duplicateDialog = useModal<PollSet | null>();

  const menuButton = pollSet && (
    <IconButton
      icon="dots-horizontal"
      label={t('common:moreActions')}
      onPress={() => menu.open()}
    />
  );

  return (
    <Screen
      header={
        <>
          <ScreenHeader actions={menuButton} />
          {pollSet && <OfflineBanner />}
        </>
      }
      footer={
        pollSet &&
        pollCount > 0 && (
          <StartSessionButton pollSetId={pollSetId} deck={null} pollCount={pollCount} />
        )
      }
      testID="poll-set-screen"
    >
      {pollSet ? (
        <>
          <DetailHeading
            title={pollSet.title}
            facts={[t('pollSet.kind'), t('pollCount', { count: pollCount })]}
          />
          <PollSetContent pollSetId={pollSetId} polls={polls} />
          <ActionSheet
            isVisible={menu.isVisible}
            title={pollSet.title}
            onClose={menu.close}
            actions={[
              {
                label: t('link.heading'),
                description: t('link.menuDescription'),
                icon: 'qrcode',
                onPress: () => linkSheet.open(),
              },
              {
                label: t('common:rename'),
                icon: 'pencil-outline',
                onPress: () => renameDialog.open(pollSet),
              },
              {
                label: t('pollSet.duplicate'),
                icon: 'content-copy',
                onPress: () => duplicateDialog.open(pollSet),
              },
              {
                label: t('pollSet.delete'),
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: () => deleteDialog.open(pollSet),
              },
            ]}
          />
          <PermanentLinkSheet
            isVisible={linkSheet.isVisible}
            pollSetId={pollSetId}
            title={pollSet.title}
            onClose={linkSheet.close}
          />
        </>
      ) : (
        <MissingContent
          isDeleted={pollSet === null}
          deletedTitle={t('pollSet.deletedTitle')}
          error={error}
          layout="list"
          onRetry={retry}
        />
      )}
      <RenameDialog modal={renameDialog} />
      <NewPollSetDialog modal={duplicateDialog} />
      <DeleteDialog modal={deleteDialog} onDeleted={() => navigation.goBack()} />
    </Screen>
  );
}
