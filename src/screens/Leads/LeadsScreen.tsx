import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExportLeadsButton } from '../../components/leads/ExportLeadsButton';
import { LeadList } from '../../components/leads/LeadList';
import { LoadingOrError } from '../../components/LoadingOrError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useLeadPages, useLeadSearch } from '../../hooks/useLeads';
import { space } from '../../styles/designTokens';

export function LeadsScreen() {
  const { t } = useTranslation(['summary', 'common']);
  const [searchText, setSearchText] = useState('');
  const pages = useLeadPages();
  const search = useLeadSearch(searchText, pages.items);
  const hasLeads = !!pages.items?.length;

  function renderContent() {
    if (!pages.items) return <LoadingOrError error={pages.error} onRetry={pages.retry} />;
    if (!hasLeads) {
      return (
        <StatusPlaceholder
          status="empty"
          icon="account-heart-outline"
          title={t('leads.emptyTitle')}
          message={t('leads.emptyMessage')}
        />
      );
    }
    if (!search.isSearching) return <LeadList leads={pages.items} onEndReached={pages.loadMore} />;
    if (!search.matches) return <LoadingOrError error={search.error} onRetry={search.retry} />;
    return search.matches.length > 0 ? (
      <LeadList leads={search.matches} />
    ) : (
      <StatusPlaceholder
        status="empty"
        icon="magnify"
        tone="neutral"
        title={t('leads.noMatchTitle')}
        message={t('leads.noMatchMessage')}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          variant="large"
          title={t('common:tabs.Leads')}
          actions={hasLeads && <ExportLeadsButton sessionId={null} />}
        />
      }
      testID="leads-screen"
    >
      {hasLeads && (
        <>
          <OfflineBanner />
          <View style={styles.search}>
            <SearchField
              label={t('leads.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
        </>
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
