import { memo, useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { radius, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { Icon } from './Icon';

interface SlideImageProps {
  /** A URL or a file URI. Without one, the frame is drawn empty. */
  uri: string | null | undefined;
  /** Without one, the image is hidden from screen readers. */
  accessibilityLabel?: string;
  /** The frame is 16:9 unless this overrides it. A page of any shape fits whole inside. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export const SlideImage = memo(({ uri, accessibilityLabel, style, testID }: SlideImageProps) => {
  const styles = useThemedStyles(createStyles);
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ uri: string; wasOnline: boolean } | null>(null);
  // A change of network state makes the image load again.
  const hasFailed = failure !== null && failure.uri === uri && failure.wasOnline === isOnline;
  const isDescribed = accessibilityLabel !== undefined;

  return (
    <View
      accessible={isDescribed}
      role={isDescribed ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.frame, style]}
      testID={testID}
    >
      {hasFailed && <Icon name="image-off-outline" color="mutedText" />}
      {!!uri && !hasFailed && (
        <Image
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onError={() => setFailure({ uri, wasOnline: isOnline })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      aspectRatio: 16 / 9,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.sm,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.line,
      backgroundColor: palette.surface,
    },
  });
