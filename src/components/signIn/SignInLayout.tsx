import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../styles/designTokens';
import { AppText } from '../AppText';
import { Logo } from '../Logo';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

interface SignInLayoutProps {
  title: string;
  subtitle: string;
  /** The first screen shows the logo where the others have a back button. */
  isFirstScreen?: boolean;
  /** At the end of the page, and below the form when that has to scroll. */
  footnote?: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  title,
  subtitle,
  isFirstScreen = false,
  footnote,
  children,
}: SignInLayoutProps) {
  return (
    <Screen
      header={!isFirstScreen && <ScreenHeader />}
      isScrollable
      width="form"
      contentStyle={styles.content}
    >
      {isFirstScreen && (
        <View style={styles.logo}>
          <Logo />
        </View>
      )}
      <View style={styles.heading}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText color="mutedText">{subtitle}</AppText>
      </View>
      {children}
      {!!footnote && <View style={styles.footnote}>{footnote}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.xxl, paddingTop: space.sm },
  logo: { paddingTop: space.xxxl, paddingBottom: space.sm },
  heading: { gap: space.md, paddingBottom: space.md },
  footnote: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
