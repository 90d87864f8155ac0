import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { ApiError } from '~/shared/api';
import { formatCountdown, useFormatters, useTranslation } from '~/shared/i18n';
import { useRemainingSeconds } from '~/shared/lib/useRemainingSeconds';
import { ErrorNotice, Notice } from '~/shared/ui';
import { LocationError, type LocationProblem } from '../model/getStationFix';

function VoteCountdown({ retryAfterSeconds }: { retryAfterSeconds: number }): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(retryAfterSeconds);
  return (
    remainingSeconds > 0 && (
      <Notice
        icon="time-outline"
        message={t('contribution.waitToVote', { time: formatCountdown(remainingSeconds) })}
      />
    )
  );
}

function LocationNotice({
  problem,
  distanceMeters,
}: {
  problem: LocationProblem;
  distanceMeters?: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distanceText = distanceMeters
    ? `${t('contribution.currentDistance', { distance: formatDistance(distanceMeters) })} `
    : '';
  const needsSettings = problem === 'denied' || problem === 'approximate';
  return (
    <Notice
      icon="location-outline"
      title={t('contribution.getCloser')}
      message={distanceText + t(`contribution.problems.${problem}`)}
      action={
        needsSettings ? { label: t('common.openSettings'), onPress: openSettings } : undefined
      }
    />
  );
}

export function ContributionError({ error }: { error: Error | null }): ReactNode {
  if (error instanceof LocationError)
    return <LocationNotice problem={error.problem} distanceMeters={error.distanceMeters} />;
  if (error instanceof ApiError) {
    if (error.code === 'too_far' || error.code === 'low_accuracy')
      return <LocationNotice problem={error.code} />;
    if (error.code === 'vote_too_soon')
      return <VoteCountdown retryAfterSeconds={error.retryAfterSeconds ?? 0} />;
  }
  return <ErrorNotice error={error} />;
}
