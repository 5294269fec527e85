import { formatJoinCode } from '@cuelight/domain/joinCodes';
import type { Session } from '@cuelight/domain/sessions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { RecordToggle } from '../../components/recording/RecordToggle';
import { Touchable } from '../../components/Touchable';
import { useAudienceMetrics } from '../../hooks/useAudienceMetrics';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, sizes, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';

const MAX_HEADER_FONT_SCALE = 1.15;
/** Below this width, in points at normal text size, the four controls need shorter labels. */
const MIN_FULL_WIDTH = 385;
const MIN_ICON_WIDTH = 350;

interface RemoteHeaderProps {
  session: Session;
  slideIndex: number;
  onCodePress: () => void;
  onEndPress: () => void;
}

export function RemoteHeader({ session, slideIndex, onCodePress, onEndPress }: RemoteHeaderProps) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / Math.min(fontScale, MAX_HEADER_FONT_SCALE);
  const endLabel = t(`end.${session.mode}.button`);

  return (
    <View style={styles.header}>
      <HeaderPill
        icon={scaledWidth < MIN_ICON_WIDTH ? undefined : 'qrcode'}
        text={formatJoinCode(session.code)}
        label={t('header.joinCode', { code: session.code.split('').join(' ') })}
        onPress={onCodePress}
      />
      <AudienceCount sessionId={session.id} />
      {session.mode === 'live' && <RecordToggle session={session} slideIndex={slideIndex} />}
      <HeaderPill
        text={scaledWidth < MIN_FULL_WIDTH ? t('end.shortButton') : endLabel}
        label={endLabel}
        onPress={onEndPress}
      />
    </View>
  );
}

interface HeaderPillProps {
  icon?: IconName;
  text: string;
  label: string;
  onPress: () => void;
}

function HeaderPill({ icon, text, label, onPress }: HeaderPillProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.touchTarget}>
      <View style={styles.pill}>
        {icon && <Icon name={icon} size={16} />}
        <AppText variant="captionBold" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

function AudienceCount({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const { formatNumber } = useFormatters();
  const count = useAudienceMetrics(sessionId)?.audienceCount;

  return (
    <View
      accessible
      role="group"
      aria-label={count === undefined ? t('tabs.audience') : t('header.connected', { count })}
      style={styles.count}
    >
      <Icon name="account-multiple" size={17} color="mutedText" />
      <AppText
        variant="caption"
        color="mutedText"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        isTabular
      >
        {count === undefined ? '–' : formatNumber(count)}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: space.lg,
      paddingVertical: space.xs,
    },
    touchTarget: { minHeight: sizes.minTouchTarget, justifyContent: 'center' },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: 36,
      paddingHorizontal: 11,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: palette.line,
    },
    count: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  });
