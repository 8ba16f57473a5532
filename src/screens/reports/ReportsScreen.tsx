import { RowCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/lists/Row';
import { Screen, ScrollBody } from '../../components/Screen';
import { REPORT_NAMES, type ReportName } from '../../domain/reports/catalogue';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';

const ICONS: Record<ReportName, IconName> = {
  srOutstanding: 'people-outline',
  shopDue: 'storefront-outline',
  duesAndCollections: 'receipt-outline',
  deposits: 'business-outline',
  returns: 'arrow-undo-outline',
  srFund: 'wallet-outline',
  cashFlow: 'swap-vertical',
  topAssigned: 'podium-outline',
  topReturners: 'repeat',
  trends: 'trending-up',
};

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>) {
  const { t } = useWords();
  return (
    <Screen title={t('reports.title')}>
      <ScrollBody>
        <RowCard>
          {REPORT_NAMES.map((name) => (
            <Row
              key={name}
              icon={ICONS[name]}
              title={t(`report.${name}.title`)}
              subtitle={t(`report.${name}.about`)}
              onPress={() => navigation.navigate('Report', { name })}
            />
          ))}
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
