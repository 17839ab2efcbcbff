import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { StackHeader } from '../common/StackHeader';

export function ImportStep({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('imports.title')} />} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
