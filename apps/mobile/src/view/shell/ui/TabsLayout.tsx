import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '~/shared/i18n';
import { useRegionFeatures } from '~/shared/location';
import { usePalette } from '~/shared/theme';
import { Icon, playHaptic } from '~/shared/ui';

const TAB_BAR_HEIGHT = 56;

function buildTabOptions(
  title: string,
  icon: 'home' | 'calculator' | 'car' | 'wallet' | 'cart'
): ComponentProps<typeof Tabs.Screen>['options'] {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        tone={focused ? 'accent' : 'content-secondary'}
        size={24}
      />
    ),
  };
}

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette();
  const { hasFuelTools } = useRegionFeatures();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenListeners={{ tabPress: playHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors['content-secondary'],
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        // The negative margin gives the label the item's padding, which a 320-point screen needs.
        tabBarLabelStyle: { fontSize: 11, marginHorizontal: -5, maxWidth: '120%' },
        // Five scaled labels do not fit a 320-point screen.
        tabBarAllowFontScaling: false,
      }}>
      <Tabs.Screen name="index" options={buildTabOptions(t('common.tabs.home'), 'home')} />
      <Tabs.Screen
        name="calculator"
        options={buildTabOptions(t('common.tabs.calculator'), 'calculator')}
      />
      <Tabs.Protected guard={hasFuelTools}>
        <Tabs.Screen name="fuel" options={buildTabOptions(t('common.tabs.fuel'), 'car')} />
      </Tabs.Protected>
      <Tabs.Screen name="payments" options={buildTabOptions(t('common.tabs.payments'), 'wallet')} />
      <Tabs.Screen name="shopping" options={buildTabOptions(t('common.tabs.shopping'), 'cart')} />
    </Tabs>
  );
}
