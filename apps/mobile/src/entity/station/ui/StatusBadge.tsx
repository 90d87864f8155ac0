import type { StationStatus } from '@morocota/core';
import type { ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { Badge } from '~/shared/ui';

const STATUS_TONES = {
  active: 'accent',
  closed_temp: 'warning',
  out_of_service: 'danger',
  unknown: 'content-secondary',
} as const;

export function StatusBadge({ status }: { status: StationStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`station.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
