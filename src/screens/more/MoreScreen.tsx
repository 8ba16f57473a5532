import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../components/Card';
import { ENTRY_ICONS } from '../../components/lists/entryWords';
import { Row } from '../../components/lists/Row';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { Screen, ScrollBody } from '../../components/Screen';
import { useWords } from '../../hooks/useWords';
import { HISTORIES } from '../entries/histories';

const PLACES = [
  { route: 'Reports', area: 'reports', icon: 'bar-chart-outline' },
  { route: 'Markets', area: 'market', icon: 'map-outline' },
  { route: 'Teams', area: 'team', icon: 'people-outline' },
  { route: 'Settings', area: 'settings', icon: 'settings-outline' },
] as const;

const LISTED_HISTORIES = [
  'assigned',
  'dueCollections',
  'fund',
  'collected',
  'deposit',
  'received',
  'return',
  'transferred',
] as const;

export function MoreScreen() {
  const navigation = useNavigation();
  const { t } = useWords();
  return (
    <Screen kind="tab" title={t('more.title')}>
      <ScrollBody>
        <RowCard>
          {PLACES.map(({ route, area, icon }) => (
            <Row
              key={route}
              icon={icon}
              title={t(`${area}.title`)}
              subtitle={t(`more.about.${area}`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </RowCard>
        <SectionHeading title={t('more.histories')} />
        <RowCard>
          {LISTED_HISTORIES.map((kind) => (
            <Row
              key={kind}
              icon={ENTRY_ICONS[kind === 'fund' ? 'credit' : HISTORIES[kind].adds]}
              title={t(`more.history.${kind}`)}
              onPress={() => navigation.navigate('History', { kind })}
            />
          ))}
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
