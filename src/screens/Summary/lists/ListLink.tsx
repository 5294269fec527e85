import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';
import { useModal } from '../../../hooks/useModal';
import type { Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';

interface ListLinkProps {
  label: string;
  title: string;
  /** Mounted, and so loaded, only while the sheet is open. */
  children: ReactNode;
}

/** A card's last row, which opens a long list in a sheet. */
export function ListLink({ label, title, children }: ListLinkProps) {
  const styles = useThemedStyles(createStyles);
  const sheet = useModal();
  return (
    <View style={styles.row}>
      <ListRow title={label} hasDivider={false} onPress={() => sheet.open()} />
      <BottomSheet
        title={title}
        isVisible={sheet.isVisible}
        isScrollable={false}
        isPadded={false}
        onClose={sheet.close}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.line },
  });
