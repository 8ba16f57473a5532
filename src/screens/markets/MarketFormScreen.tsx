import * as z from 'zod/mini';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/FormScreen';
import { Text } from '../../components/Text';
import { addMarket, editMarket } from '../../domain/commands/parties';
import { typedFields } from '../../domain/records/validation';
import { useAction } from '../../hooks/useCommands';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';

const schema = z.object({ name: typedFields('market').name });

export function MarketFormScreen({ route, navigation }: ScreenProps<'MarketForm'>) {
  const { t } = useWords();
  const act = useAction();
  const { id, name = '' } = route.params ?? {};
  const market = useBook().find('market', id);
  const form = useRecordForm({
    type: 'market',
    id,
    schema,
    initial: { name },
    add: addMarket,
    edit: editMarket,
  });
  const move = market?.archived ? 'restore' : 'archive';
  return (
    <FormScreen form={form}>
      <TextField
        control={form.control}
        name="name"
        label={t('market.name')}
        placeholder={t('market.example')}
        autoCapitalize="words"
        autoFocus={!id}
      />
      {market && (
        <>
          <Button
            look="inset"
            icon="archive-outline"
            label={t(`market.${move}.action`)}
            onPress={() =>
              act({
                command: editMarket(market.id, { archived: !market.archived }),
                doneMessage: t(`market.${move}.done`),
                failedTitle: market.archived ? undefined : t('market.notArchived'),
                onDone: () => navigation.goBack(),
              })
            }
          />
          <Text variant="caption" color="quiet">
            {t(`market.${move}.hint`)}
          </Text>
        </>
      )}
    </FormScreen>
  );
}
