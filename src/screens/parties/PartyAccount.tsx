import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { HeroCard, HeroFigure } from '../../components/Card';
import { AgeBands } from '../../components/charts/AgeBands';
import { EmptyState } from '../../components/EmptyState';
import { Inline, Stack } from '../../components/layout';
import { ENTRY_ICONS } from '../../components/lists/entryWords';
import { GroupedList } from '../../components/lists/GroupedList';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { ageingOf, outstandingOf } from '../../domain/queries/outstanding';
import {
  ownerOf,
  PARTY_LISTS,
  type PartyList,
  partyListOf,
} from '../../domain/queries/partyEntries';
import type { Shop, Sr } from '../../domain/records/schema';
import { usePaging } from '../../hooks/usePaging';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import { FORM_ROUTES } from '../../navigation/routes';
import { OutstandingSplit } from './OutstandingSplit';
import { PartyEntryRow } from './PartyEntryRow';

const SPLITS = { shop: ['sr'], sr: ['shop', 'market'] } as const;

interface PartyAccountProps {
  readonly party: Shop | Sr;
  readonly about: string;
  readonly tools: ReactNode;
}

/** The screen of one shop or SR: what is outstanding, and the entries behind it. */
export function PartyAccount({ party, about, tools }: PartyAccountProps) {
  const navigation = useNavigation();
  const { t, money } = useWords();
  const book = useBook();
  const today = useToday();
  const paging = usePaging();
  const [list, setList] = useState<PartyList>('due');

  const { type, id } = party;
  const owner = ownerOf(party);
  const dues = book.openDues(owner);
  const entries = useMemo(
    () => partyListOf(book, party, list, paging.rowLimit),
    [book, party, list, paging.rowLimit],
  );

  const header = (
    <>
      <Stack gap="sm">
        <Text color="quiet" numberOfLines={4}>
          {about}
        </Text>
        <HeroCard>
          <HeroFigure
            label={t('party.outstanding')}
            amount={money(outstandingOf(dues, today).amount)}
          />
          {dues.length > 0 && <AgeBands amounts={ageingOf(dues, today)} />}
          {type === 'sr' && (
            <HeroFigure isInline label={t('figure.fund')} amount={money(book.fundOf(id))} />
          )}
        </HeroCard>
      </Stack>
      <Inline wrap>{tools}</Inline>
      {dues.length > 0 &&
        SPLITS[type].map((by) => <OutstandingSplit key={by} dues={dues} by={by} />)}
      <Segmented
        label={t('party.lists')}
        options={PARTY_LISTS.filter((option) => option !== 'fund' || type === 'sr')}
        value={list}
        labelOf={(option) => t(`partyList.${option}.title`)}
        onChange={setList}
      />
    </>
  );

  const footer =
    list === 'return' ? (
      <Button label={t('add.return')} onPress={() => navigation.navigate('ReturnForm', owner)} />
    ) : (
      <Inline stretch>
        <Button
          fill
          look={dues.length > 0 ? 'outline' : 'main'}
          label={t('add.due')}
          onPress={() => navigation.navigate('DueForm', owner)}
        />
        {dues.length > 0 && (
          <Button
            fill
            label={t('due.collect')}
            onPress={() => navigation.navigate('CollectionForm', owner)}
          />
        )}
      </Inline>
    );

  return (
    <Screen
      title={party.name}
      actions={
        <IconButton
          icon="create-outline"
          label={t(`edit.${type}`)}
          onPress={() => navigation.navigate(FORM_ROUTES[type], { id })}
        />
      }
      footer={footer}
    >
      <GroupedList
        groups={[{ items: entries }]}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => <PartyEntryRow entry={entry} list={list} of={type} />}
        paging={paging}
        header={header}
        empty={
          <EmptyState
            icon={ENTRY_ICONS[list === 'fund' ? 'credit' : list]}
            title={t(`partyList.${list}.none`)}
            hint={t(`partyList.${list}.hint`)}
          />
        }
      />
    </Screen>
  );
}
