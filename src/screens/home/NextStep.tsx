import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/lists/Row';
import { ALL_TIME } from '../../domain/time/days';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import { FORM_ROUTES } from '../../navigation/routes';

const STEPS = [
  { type: 'shop', icon: 'storefront-outline' },
  { type: 'sr', icon: 'people-outline' },
  { type: 'due', icon: 'receipt-outline' },
] as const;

/** Leads a new account to its first shop, SR and due, one at a time. */
export function NextStep() {
  const navigation = useNavigation();
  const { t } = useWords();
  const book = useBook();
  if (book.totals({ range: ALL_TIME }).dueCount > 0) return null;

  const index = STEPS.findIndex(({ type }) => type === 'due' || book.parties(type).length === 0);
  const { type, icon } = STEPS[index] ?? STEPS[0];
  return (
    <RowCard>
      <Row
        icon={icon}
        color="link"
        title={t(`home.first.${type}`)}
        subtitle={t('home.step', { step: index + 1, steps: STEPS.length })}
        onPress={() => navigation.navigate(FORM_ROUTES[type])}
      />
    </RowCard>
  );
}
