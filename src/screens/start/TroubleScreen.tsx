import { useTranslation } from 'react-i18next';
import { BrandPage } from '../../components/BrandPage';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { OpenFailure } from '../../services/storage/types';

interface TroubleScreenProps {
  readonly trouble: OpenFailure | 'crash' | 'settingsMissing';
  readonly detail?: string;
  onRetry?(): void;
}

/** Shown instead of the app when it cannot go on. */
export function TroubleScreen({ trouble, detail, onRetry }: TroubleScreenProps) {
  const { t } = useTranslation();
  return (
    <BrandPage title={t(`trouble.${trouble}.title`)} lead={t(`trouble.${trouble}.lead`)}>
      {detail ? <Notice text={detail} /> : null}
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
    </BrandPage>
  );
}
