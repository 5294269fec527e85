import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { isNetworkError } from '../services/errorCodes';
import { radius, sizes, space } from '../styles/designTokens';
import type { Tone } from '../styles/tones';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Skeleton, type SkeletonLayout } from './Skeleton';

interface MessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Drawn in place of `icon`. */
  illustration?: ReactNode;
  primaryAction?: ButtonProps;
  secondaryAction?: ButtonProps;
}

interface FailureProps {
  error: unknown;
  title?: string;
  onRetry: () => void;
  secondaryAction?: ButtonProps;
}

type StatusPlaceholderProps =
  | { status: 'loading'; layout?: SkeletonLayout }
  | ({ status: 'empty' } & MessageProps)
  | ({ status: 'error' } & FailureProps);

/** Fills the space of content that is loading, empty or failed. */
export function StatusPlaceholder(props: StatusPlaceholderProps) {
  switch (props.status) {
    case 'loading':
      return <Skeleton layout={props.layout ?? 'list'} />;
    case 'empty':
      return <Message {...props} />;
    case 'error':
      return <Failure {...props} />;
  }
}

function Failure({ error, title, onRetry, secondaryAction }: FailureProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = isNetworkError(error);
  return (
    <Message
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={title ?? t(isOffline ? 'noConnection' : 'loadFailed')}
      message={getErrorMessage(error)}
      primaryAction={{ label: t('tryAgain'), onPress: () => onRetry() }}
      secondaryAction={secondaryAction}
    />
  );
}

function Message({
  title,
  message,
  icon,
  tone,
  illustration,
  primaryAction,
  secondaryAction,
}: MessageProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {illustration ??
        (icon && <IconTile icon={icon} tone={tone} iconSize={32} style={styles.icon} />)}
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="mutedText" align="center">
            {message}
          </AppText>
        )}
      </View>
      {(primaryAction ?? secondaryAction) && (
        <View style={styles.actions}>
          {primaryAction && <Button {...primaryAction} />}
          {secondaryAction && <Button variant="outline" {...secondaryAction} />}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.xxxl,
    paddingVertical: space.xxl,
  },
  icon: { width: 72, height: 72, borderRadius: radius.pill },
  text: { width: '100%', maxWidth: sizes.maxFormWidth, gap: space.sm },
  actions: { width: '100%', maxWidth: 320, gap: space.md },
});
