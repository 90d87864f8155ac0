import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { AmountText } from './AmountText';
import { AppText } from './AppText';
import { copyText } from './copyText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CopyRowProps {
  label: string;
  text: string;
  /** What is copied, if it differs from the displayed `text`. */
  clipboardText?: string;
}

export function CopyRow({ label, text, clipboardText = text }: CopyRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      className="flex-row items-center gap-3 border-t border-border py-2"
      aria-label={t('common.copyField', { field: label })}
      aria-valuetext={text}
      onPress={() => copyText(clipboardText)}>
      <View className="flex-1">
        <AppText variant="caption">{label}</AppText>
        <AmountText>{text}</AmountText>
      </View>
      <Icon name="copy-outline" tone="content-secondary" />
    </Touchable>
  );
}
