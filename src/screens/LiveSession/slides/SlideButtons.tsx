import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { radius, space, type Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';

const BUTTON_HEIGHT = 64;

interface SlideButtonsProps {
  slideIndex: number;
  pageCount: number;
  onMove: (slideCount: number) => void;
}

/** The two touch targets fill the whole bar, margins included, so no press there misses. */
export function SlideButtons({ slideIndex, pageCount, onMove }: SlideButtonsProps) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('slides.previousSlide')}
        disabled={slideIndex === 0}
        onPress={() => onMove(-1)}
        style={[styles.target, styles.previousTarget]}
      >
        <View style={[styles.button, styles.previousButton]}>
          <Icon name="chevron-left" size={28} />
        </View>
      </Touchable>
      <Touchable
        aria-label={t('slides.nextSlide')}
        disabled={slideIndex === pageCount - 1}
        onPress={() => onMove(1)}
        style={[styles.target, styles.nextTarget]}
      >
        <View style={[styles.button, styles.nextButton]}>
          <AppText variant="heading" color="onAccent">
            {t('slides.next')}
          </AppText>
          <Icon name="chevron-right" size={26} color="onAccent" />
        </View>
      </Touchable>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: palette.line,
    },
    target: { paddingTop: space.sm, paddingBottom: space.md },
    previousTarget: { width: '32%', paddingStart: space.lg, paddingEnd: 6 },
    nextTarget: { flex: 1, paddingStart: 6, paddingEnd: space.lg },
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      height: BUTTON_HEIGHT,
      borderRadius: radius.pill,
    },
    previousButton: { borderWidth: 1, borderColor: palette.line },
    nextButton: { backgroundColor: palette.accent },
  });
