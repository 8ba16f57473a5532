import { useNavigation } from '@react-navigation/native';
import { type Question, useConfirm } from '../components/ConfirmDialog';
import { showToast } from '../components/AppToast';
import type { Command } from '../domain/commands/command';
import { deleteRecord } from '../domain/commands/deleteRecord';
import { runCommand } from '../store/runCommand';
import { cautionText } from './cautionText';
import { useOneAtATime } from './useOneAtATime';
import { useWords } from './useWords';
import { useAppDispatch, useWorkspace } from './useWorkspace';

type SaveResult =
  | { readonly status: 'saved'; readonly id: string }
  | { readonly status: 'declined' }
  | { readonly status: 'failed'; readonly message: string; readonly field?: string };

/** Saves a command, asking first if it has cautions or a question is given. */
export function useSave() {
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const words = useWords();
  const { t } = words;

  return async (command: Command, question?: Question): Promise<SaveResult> => {
    const asked = question ?? { title: t('caution.title'), confirmLabel: t('caution.confirm') };
    try {
      let outcome = await dispatch(runCommand(command, question ? null : []));
      while (outcome.status === 'unconfirmed') {
        const lines = outcome.cautions.map((caution) =>
          cautionText(caution, workspace.open.view, words),
        );
        if (!(await confirm({ ...asked, lines: [...(asked.lines ?? []), ...lines] })))
          return { status: 'declined' };
        outcome = await dispatch(runCommand(command, outcome.cautions));
      }
      if (outcome.status === 'refused') {
        const { reason, field, day } = outcome.refusal;
        return {
          status: 'failed',
          field,
          message: t(`problem.${reason}`, { date: day && words.fullDay(day) }),
        };
      }
      workspace.services.device.tick();
      return outcome;
    } catch {
      return { status: 'failed', message: t('problem.writeFailed') };
    }
  };
}

interface Action {
  readonly command: Command;
  readonly question?: Question;
  readonly doneMessage: string;
  readonly failedTitle?: string;
  onDone?(id: string): void;
}

/** For a command that has no form: a refusal is told in a dialog, and success in a toast. */
export function useAction() {
  const save = useSave();
  const confirm = useConfirm();
  const { run } = useOneAtATime();
  const { t } = useWords();

  return ({ command, question, doneMessage, failedTitle = t('common.notSaved'), onDone }: Action) =>
    run(async () => {
      const result = await save(command, question);
      if (result.status === 'failed')
        await confirm({ title: failedTitle, lines: [result.message] });
      if (result.status !== 'saved') return;
      showToast(doneMessage);
      onDone?.(result.id);
    });
}

/** Deletes the record that a screen shows, and leaves that screen. */
export function useDelete() {
  const act = useAction();
  const navigation = useNavigation();
  const { t } = useWords();

  return (id: string, { title, lines = [] }: Question, onDone = () => navigation.goBack()) =>
    act({
      command: deleteRecord(id),
      question: {
        title,
        lines: [t('common.deleteEverywhere'), ...lines],
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      doneMessage: t('common.deleted'),
      failedTitle: t('common.notDeleted'),
      onDone,
    });
}
