import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccountQuery } from '~/entity/account';
import { useInbox } from '~/entity/inbox';
import { useTranslation } from '~/shared/i18n';
import { AppText, MenuRow, RowGroup, Screen, type IconName } from '~/shared/ui';

function renderLink(icon: IconName, label: string, url: string, unreadCount = 0): ReactNode {
  return (
    <MenuRow
      icon={icon}
      label={label}
      badge={unreadCount > 0 ? String(unreadCount) : undefined}
      onPress={() => router.navigate(url)}
    />
  );
}

export function MenuPage(): ReactNode {
  const { t } = useTranslation();
  const { countUnread } = useInbox();
  const isOperator = useAccountQuery().data?.isOperator;

  return (
    <Screen title={t('inbox.menu')}>
      {isOperator && (
        <RowGroup>{renderLink('construct-outline', t('operator.title'), '/operator')}</RowGroup>
      )}
      <RowGroup>
        {renderLink('settings-outline', t('settings.title'), '/settings')}
        {renderLink(
          'pricetag-outline',
          t('inbox.kinds.coupon'),
          '/inbox/coupon',
          countUnread('coupon')
        )}
        {renderLink(
          'sparkles-outline',
          t('inbox.kinds.release'),
          '/inbox/release',
          countUnread('release')
        )}
      </RowGroup>
      <RowGroup>
        {renderLink('heart-outline', t('support.title'), '/support')}
        {renderLink('qr-code-outline', t('support.shareTitle'), '/share')}
        {renderLink('lock-closed-outline', t('privacy.title'), '/privacy')}
      </RowGroup>
      <AppText variant="caption" className="text-center">
        Morocota {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
