import { type DisplayStepName, offeredSteps, planDisplayStep, stepDefaults } from '../../domain/actions/displaySteps';
import { displayOf } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import type { Entry } from '../../domain/records/records';
import { useDialogs } from '../../ui/dialogs';
import type { RowProps } from '../../ui/layout';
import { type Routes, useNavigator } from '../routes';
import { useCollection } from '../shared/session';
import { useAction } from '../shared/useAction';

/** The ⋯ menu of an entry. Its steps are about the whole display. */
export function useDisplayMenu(ledger: Ledger, entry: Entry): () => void {
  const { show, today } = useCollection();
  const { navigate } = useNavigator();
  const { menu } = useDialogs();
  const run = useAction();
  return () => {
    const display = displayOf(ledger, entry.displayId);
    const objectId = ledger.object.id;
    const target = { objectId, displayId: display.id };
    const atOnce = (step: 'log' | 'takeDownToday') => (): void =>
      void run(async (queries, context) => {
        const held = { ledger: (await queries.ledger(objectId)) ?? ledger, displayId: display.id, neighbours: [] };
        return planDisplayStep(step, held, stepDefaults(step, ledger, display, context.today), {
          ...context,
          allowance: null,
        });
      });
    const form = (step: Routes['DisplayStep']['step']) => (): void => navigate('DisplayStep', { ...target, step });
    const steps: Record<DisplayStepName, RowProps | null> = {
      log: { label: 'Log up to today', icon: 'check', onPress: atOnce('log') },
      reading: { label: 'New reading', icon: 'reading', onPress: form('reading') },
      takeDownToday: { label: 'Take down today', icon: 'down', onPress: atOnce('takeDownToday') },
      takeDown: { label: 'Taken down earlier', icon: 'history', onPress: form('takeDown') },
      end: { label: 'End on a date', icon: 'calendar', onPress: form('end') },
      extend: { label: 'Extend', icon: 'extend', onPress: form('extend') },
      stillUp: null,
    };
    const hasParts = ledger.entries.some(({ part }) => part !== null);
    menu(show.range(display), [
      hasParts && { label: 'Turn the page', icon: 'next', onPress: () => navigate('TurnPage', target) },
      hasParts &&
        display.end >= today && {
          label: 'Plan page turns',
          icon: 'calendar',
          onPress: () => navigate('PagePlan', target),
        },
      ...offeredSteps(ledger, display, today).map(step => steps[step]),
      display.entries.some(({ readOn }) => readOn !== null) || display.readings.length > 0
        ? { label: 'Readings', icon: 'reading', onPress: () => navigate('Readings', target) }
        : null,
      {
        label: 'Repeat as a new plan',
        icon: 'rotate',
        onPress: () => navigate('EntryEditor', { objectId, repeatId: display.id }),
      },
      display.start <= today && {
        label: 'Import a logger file',
        icon: 'upload',
        onPress: () => navigate('ImportLogger', target),
      },
      entry.loggerImportIds.length + entry.importedLoggerDays.length > 0 && {
        label: 'Logger readings',
        icon: 'logger',
        onPress: () => navigate('EntryLoggers', { objectId, entryId: entry.id }),
      },
    ]);
  };
}
