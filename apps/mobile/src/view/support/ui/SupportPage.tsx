import type { ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { AppText, Card, CopyRow, Notice, QrCode, Screen, SectionTitle } from '~/shared/ui';
import { SponsorSection } from './SponsorSection';

export function SupportPage(): ReactNode {
  const { t } = useTranslation();
  const { billing, config } = useServices();

  return (
    <Screen title={t('support.title')}>
      <AppText tone="content-secondary">{t('support.intro')}</AppText>
      <SectionTitle title={t('support.sponsor')} />
      {billing ? (
        <SponsorSection billing={billing} />
      ) : (
        <Notice tone="content-secondary" icon="time-outline" message={t('support.unavailable')} />
      )}
      {config.donationAddresses.length > 0 && <SectionTitle title={t('support.donate')} />}
      {config.donationAddresses.map(({ currency, network, address }) => (
        <Card key={`${currency} ${network}`} className="gap-2">
          <AppText variant="heading">{currency}</AppText>
          <AppText variant="caption">{t('support.network', { network })}</AppText>
          <QrCode value={address} />
          <CopyRow label={t('support.address')} text={address} />
        </Card>
      ))}
    </Screen>
  );
}
