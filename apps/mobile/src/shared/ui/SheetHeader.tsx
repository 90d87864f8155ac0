import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { useGoBack } from '../lib/useGoBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function SheetHeader({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View className="-mr-3 flex-row items-center pt-3">
      <AppText variant="heading" role="heading" className="flex-1">
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} onPress={goBack} />
    </View>
  );
}
