import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import coinImage from '../../../assets/coin.png';
import { useTranslation } from '../i18n';
import { palette } from '../theme';

const SIZE = 240;

/** Dark on white in both themes, because many readers cannot scan an inverted code. */
export function QrCode({
  value,
  hasLogo = false,
}: {
  value: string;
  hasLogo?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { canvas, 'on-primary': foregroundColor } = palette.light;
  return (
    <View
      className="self-center overflow-hidden rounded-2xl"
      accessible
      role="img"
      aria-label={t('support.qrCode')}>
      <QRCode
        value={value}
        size={SIZE}
        quietZone={SIZE / 8}
        color={foregroundColor}
        backgroundColor={canvas}
        ecl={hasLogo ? 'H' : 'M'}
        logo={hasLogo ? coinImage : undefined}
        logoSize={SIZE / 5}
        logoBorderRadius={SIZE / 10}
        logoMargin={4}
        logoBackgroundColor={canvas}
      />
    </View>
  );
}
