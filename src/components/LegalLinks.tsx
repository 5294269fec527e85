import { getPageUrl } from '@cuelight/domain/links';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../contexts/DependenciesProvider';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { space } from '../styles/designTokens';
import { AppText } from './AppText';
import { Button } from './Button';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

interface LegalLinksProps {
  /** What the user agrees to, shown above the links. */
  notice: string;
  getLabel: (page: (typeof LEGAL_PAGES)[number]) => string;
}

export function LegalLinks({ notice, getLabel }: LegalLinksProps) {
  const { webUrl } = useDependencies();
  const openUrl = useOpenUrl();

  return (
    <View>
      <AppText variant="caption" color="mutedText" align="center">
        {notice}
      </AppText>
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Button
            key={page}
            variant="text"
            size="small"
            label={getLabel(page)}
            onPress={() => openUrl(getPageUrl(webUrl, page))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
});
