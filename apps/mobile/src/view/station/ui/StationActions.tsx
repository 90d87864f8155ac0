import { QUEUE_LEVELS, type Station } from '@morocota/core';
import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccountQuery } from '~/entity/account';
import { useNow } from '~/shared/clock';
import { useTranslation } from '~/shared/i18n';
import { Button, openPicker } from '~/shared/ui';
import { useContributions } from '../model/useContributions';
import { useSignedInAction } from '../model/useSignedInAction';
import { ContributionError } from './ContributionError';

export function StationActions({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { runAction, isPending, error } = useSignedInAction();
  const { checkProximity, sendVote, withdrawReport } = useContributions(station);
  const hasOwnReport = useAccountQuery().data?.closureReports.some(
    ({ stationId, expiresAt }) => stationId === station.id && new Date(expiresAt) > now
  );

  /** Checks the position first, so that a user who is too far does not fill in a form for nothing. */
  function openAtStation(openForm: () => void): void {
    runAction(async () => {
      await checkProximity();
      if (navigation.isFocused()) openForm();
    });
  }

  function openVotePicker(): void {
    openPicker({
      title: t('contribution.voteQuestion'),
      options: QUEUE_LEVELS.map((value) => ({
        value,
        label: t(`station.levels.${value}`),
        description: t(`station.levelHelp.${value}`),
      })),
      value: null,
      onChange: (level) => runAction(() => sendVote(level)),
    });
  }

  return (
    <>
      <ContributionError error={error} />
      <Button
        label={t('contribution.vote')}
        isLoading={isPending}
        onPress={() => openAtStation(openVotePicker)}
      />
      <Button
        variant="secondary"
        label={t(hasOwnReport ? 'contribution.withdraw' : 'contribution.report')}
        isDisabled={isPending}
        onPress={() =>
          hasOwnReport
            ? runAction(withdrawReport)
            : openAtStation(() => router.navigate(`/station/${station.id}/report`))
        }
      />
    </>
  );
}
