import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { useReducedMotion } from '../../contexts/ReducedMotionProvider';
import type { SignInScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { completeIntroduction } from '../../store/preferencesSlice';
import { radius, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { PollIllustration, RemoteIllustration, SummaryIllustration } from './illustrations';

const PAGES = [
  { name: 'remote', Illustration: RemoteIllustration },
  { name: 'polls', Illustration: PollIllustration },
  { name: 'summary', Illustration: SummaryIllustration },
] as const;

export function IntroductionScreen({ navigation }: SignInScreenProps<'Introduction'>) {
  const { t } = useTranslation('signIn');
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;

  // Also follows `pageWidth`, so that the page stays aligned when the device is rotated.
  useEffect(() => {
    pagerRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: !isMotionReduced });
  }, [pageIndex, pageWidth, isMotionReduced]);

  function skipToSignIn() {
    dispatch(completeIntroduction());
    navigation.replace('SignIn');
  }

  function continueToSignUp() {
    dispatch(completeIntroduction());
    navigation.reset({
      index: 1,
      routes: [{ name: 'SignIn' }, { name: 'SignUp', params: { email: '' } }],
    });
  }

  return (
    <Screen
      width="form"
      header={
        <View style={styles.header}>
          <Logo size={32} />
          <Button variant="text" label={t('introduction.skip')} onPress={skipToSignIn} />
        </View>
      }
    >
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
        onMomentumScrollEnd={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {PAGES.map(({ name, Illustration }, index) => (
          <ScrollView
            key={name}
            aria-hidden={index !== pageIndex}
            alwaysBounceVertical={false}
            style={{ width: pageWidth }}
            contentContainerStyle={styles.page}
          >
            <Illustration />
            <View style={styles.text}>
              <AppText role="heading" variant="display" align="center">
                {t(`introduction.${name}.title`)}
              </AppText>
              <AppText color="mutedText" align="center">
                {t(`introduction.${name}.message`)}
              </AppText>
            </View>
          </ScrollView>
        ))}
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={t('introduction.position', { page: pageIndex + 1, pageCount: PAGES.length })}
        style={styles.dots}
      >
        {PAGES.map(({ name }, index) => (
          <View key={name} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </View>
      <Button
        label={t(isLastPage ? 'introduction.start' : 'introduction.next')}
        onPress={isLastPage ? continueToSignUp : () => setPageIndex(pageIndex + 1)}
        style={styles.nextButton}
      />
    </Screen>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingStart: space.lg,
      paddingEnd: space.sm,
      paddingVertical: space.xs,
    },
    page: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xxl,
      paddingHorizontal: space.xxl,
    },
    text: { alignSelf: 'stretch', gap: space.md, minHeight: 150 },
    dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingVertical: space.md },
    dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: palette.mutedBar },
    currentDot: { width: 24, backgroundColor: palette.accent },
    nextButton: { marginHorizontal: space.lg, marginVertical: space.md },
  });
