import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { AppText, Icon, Touchable } from '~/shared/ui';

const TOOLS = [
  { url: '/how-to-pay', icon: 'git-compare-outline', labelKey: 'tools.pay.title' },
  { url: '/remittance', icon: 'paper-plane-outline', labelKey: 'tools.remit.title' },
  { url: '/change', icon: 'cash-outline', labelKey: 'tools.change.shortTitle' },
  { url: '/custom-rates', icon: 'storefront-outline', labelKey: 'tools.custom.title' },
] as const;

export function ToolLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {TOOLS.map(({ url, icon, labelKey }) => (
        <Touchable
          key={url}
          className="grow basis-2/5 flex-row items-center gap-2 rounded-2xl bg-card py-4 pl-3 pr-1"
          onPress={() => router.navigate(url)}>
          <Icon name={icon} tone="accent" />
          <AppText variant="label" className="shrink">
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
