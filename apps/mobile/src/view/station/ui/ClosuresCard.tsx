import type { Closure } from '@morocota/core';
import type { ReactNode } from 'react';
import { useNow } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { Notice } from '~/shared/ui';

export function ClosuresCard({ closures }: { closures: Closure[] }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();
  return (
    <Notice
      title={t(closures.length === 1 ? 'station.unconfirmedClosure' : 'station.closures')}
      message={closures
        .map(({ reason, createdAt }) => `${reason} · ${formatAge(createdAt, now)}`)
        .join('\n')}
    />
  );
}
