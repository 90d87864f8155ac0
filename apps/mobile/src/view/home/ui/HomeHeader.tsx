import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useInbox } from '~/entity/inbox';
import { useTranslation } from '~/shared/i18n';
import { AppText, IconButton, type IconName } from '~/shared/ui';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { countUnread } = useInbox();

  function renderButton(
    icon: IconName,
    label: string,
    url: string,
    unreadCount: number
  ): ReactNode {
    return (
      <View>
        <IconButton
          icon={icon}
          label={unreadCount > 0 ? t('inbox.unread', { label, unreadCount }) : label}
          onPress={() => router.navigate(url)}
        />
        {unreadCount > 0 && (
          <View
            className="pointer-events-none absolute right-1 top-1 min-w-[18px] items-center rounded-full bg-primary px-1"
            aria-hidden>
            <AppText variant="strongCaption" tone="on-primary" allowFontScaling={false}>
              {unreadCount}
            </AppText>
          </View>
        )}
      </View>
    );
  }

  return (
    <View className="min-h-[52px] flex-row items-center pl-5 pr-2">
      <AppText variant="title" role="heading" className="flex-1">
        Morocota
      </AppText>
      {renderButton(
        'notifications-outline',
        t('inbox.kinds.notification'),
        '/inbox/notification',
        countUnread('notification')
      )}
      {renderButton(
        'menu',
        t('inbox.menu'),
        '/menu',
        countUnread('coupon') + countUnread('release')
      )}
    </View>
  );
}
