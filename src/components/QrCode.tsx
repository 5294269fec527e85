import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { fixedColors, radius, space } from '../styles/designTokens';

/** Black on white in both schemes, since many scanners cannot read an inverted code. */
export function QrCode({ url, size = 200 }: { url: string; size?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('qrCode', { url })} style={styles.quietZone}>
      <QRCode
        value={url}
        size={size}
        color={fixedColors.black}
        backgroundColor={fixedColors.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.lg,
    backgroundColor: fixedColors.white,
  },
});
