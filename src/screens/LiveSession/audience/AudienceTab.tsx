import type { Lead } from '@cuelight/domain/leads';
import { PRESENCE_TIMEOUT_MS } from '@cuelight/domain/limits';
import type { Participant } from '@cuelight/domain/sessions';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../../components/ChipGroup';
import { ListRow } from '../../../components/ListRow';
import { LoadingOrError } from '../../../components/LoadingOrError';
import { StatusPill } from '../../../components/StatusPill';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNamedParticipants } from '../../../hooks/useParticipants';
import { useHasDeadlinePassed } from '../../../hooks/useServerTime';
import { useSessionLeads } from '../../../hooks/useSessionLeads';
import { space } from '../../../styles/designTokens';
import { PanelMessage } from '../PanelMessage';
import { AudienceStatistics } from './AudienceStatistics';

type ListName = 'people' | 'leads';

export const AudienceTab = memo(function AudienceTab({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('remote');
  const { formatNumber } = useFormatters();
  const [listName, setListName] = useState<ListName>('people');
  const participants = useNamedParticipants(sessionId);
  const leads = useSessionLeads(sessionId);
  const list = listName === 'people' ? participants : { ...leads, items: leads.data };
  const leadCount = leads.data?.length ?? 0;
  const leadsLabel = t('audience.leads.label');

  function renderEmptyList(): ReactElement {
    if (list.items) {
      return (
        <PanelMessage
          icon={listName === 'people' ? 'account-multiple-outline' : 'card-account-mail-outline'}
          title={t(`audience.${listName}.emptyTitle`)}
          message={t(`audience.${listName}.emptyMessage`)}
        />
      );
    }
    return <LoadingOrError error={list.error} onRetry={list.retry} />;
  }

  return (
    <FlatList<Participant | Lead>
      data={list.items}
      keyExtractor={(item) => item.id}
      onEndReached={listName === 'people' ? participants.loadMore : undefined}
      testID="audience-list"
      ListHeaderComponent={
        <View style={styles.header}>
          <AudienceStatistics sessionId={sessionId} />
          <ChipGroup<ListName>
            label={t('tabs.audience')}
            size="compact"
            options={[
              { value: 'people', label: t('audience.people.label') },
              {
                value: 'leads',
                label: leadCount > 0 ? `${leadsLabel} ${formatNumber(leadCount)}` : leadsLabel,
              },
            ]}
            value={listName}
            onChange={setListName}
          />
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
      renderItem={({ item }) =>
        'consent' in item ? <LeadRow lead={item} /> : <ParticipantRow participant={item} />
      }
    />
  );
});

const LeadRow = memo(function LeadRow({ lead }: { lead: Lead }) {
  const contacts = [lead.email, lead.phone].filter(Boolean);
  return <ListRow title={lead.name} subtitle={contacts.join(' · ')} />;
});

const ParticipantRow = memo(function ParticipantRow({ participant }: { participant: Participant }) {
  const { t } = useTranslation('remote');
  const hasLeft = useHasDeadlinePassed(participant.lastSeenAt + PRESENCE_TIMEOUT_MS);
  const presence = hasLeft ? 'away' : 'connected';
  const status = participant.isBlocked ? 'blocked' : presence;

  return (
    <ListRow
      title={participant.displayName ?? t('anonymous')}
      trailing={
        <View style={styles.status}>
          <StatusPill tone={STATUS_TONES[status]} label={t(`audience.status.${status}`)} />
        </View>
      }
    />
  );
});

const STATUS_TONES = { connected: 'success', away: 'neutral', blocked: 'danger' } as const;

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  status: { paddingHorizontal: space.sm },
});
