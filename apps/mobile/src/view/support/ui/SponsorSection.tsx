import { getCaracasDate } from '@morocota/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import type { Billing } from '~/shared/services';
import { Button, MenuRow, Notice, QueryFallback, RowGroup, showToast } from '~/shared/ui';

export function SponsorSection({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const query = useQuery({
    queryKey: ['billing'],
    queryFn: () => Promise.all([billing.getProducts(), billing.getSponsorship()]),
    staleTime: 0,
  });
  const operation = useMutation({
    mutationFn: (runOperation: () => Promise<void>) => runOperation(),
    onSuccess: () => query.refetch(),
  });

  async function purchaseProduct(productId: string): Promise<void> {
    if ((await billing.purchase(productId)) === 'cancelled') showToast(t('support.cancelled'));
  }

  async function restorePurchase(): Promise<void> {
    if (!(await billing.restore())?.active) showToast(t('support.nothingToRestore'));
  }

  if (!query.data) return <QueryFallback query={query} />;
  const [products, sponsorship] = query.data;

  if (sponsorship?.active) {
    const renewalDate =
      sponsorship.renewsAt && formatDate(getCaracasDate(new Date(sponsorship.renewsAt)), today);
    return (
      <Notice
        tone="accent"
        icon="heart"
        title={t('support.active')}
        message={
          renewalDate ? t('support.renews', { date: renewalDate }) : t('support.notRenewing')
        }
      />
    );
  }
  return (
    <>
      <RowGroup>
        {products.map(({ productId, title, priceText }) => (
          <MenuRow
            key={productId}
            icon="heart-outline"
            label={title}
            description={t('support.perMonth', { price: priceText })}
            onPress={() =>
              !operation.isPending && operation.mutate(() => purchaseProduct(productId))
            }
          />
        ))}
      </RowGroup>
      {operation.isError && <Notice tone="danger" message={t('support.failed')} />}
      <Button
        variant="secondary"
        label={t('support.restore')}
        isLoading={operation.isPending}
        onPress={() => operation.mutate(restorePurchase)}
      />
    </>
  );
}
