import { useState, type ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { showToast, useDiscardGuard } from '~/shared/ui';
import { useBulletinDraft } from '../model/useBulletinDraft';
import { PostStep } from './PostStep';
import { StationsStep } from './StationsStep';

export function BulletinPage(): ReactNode {
  const { t } = useTranslation();
  const draft = useBulletinDraft();
  const [isChoosingStations, setIsChoosingStations] = useState(false);
  const { dialog, closeScreen } = useDiscardGuard(draft.fields.text !== '');

  function handlePublished(): void {
    showToast(t('operator.published'));
    closeScreen();
  }

  return (
    <>
      {isChoosingStations ? (
        <StationsStep
          draft={draft}
          onBack={() => setIsChoosingStations(false)}
          onPublished={handlePublished}
        />
      ) : (
        <PostStep draft={draft} onContinue={() => setIsChoosingStations(true)} />
      )}
      {dialog}
    </>
  );
}
