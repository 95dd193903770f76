import assert from 'node:assert/strict';
import { planPages, turnPage } from '../../src/domain/actions/pages';
import { displaysOf } from '../../src/domain/records/display';
import { changeDays, dayOf, FAR, modelEndOn } from './model';
import { NotNow } from './world';

const PARTS = ['f. 1r', 'F.1R', 'f. 2v', 'verso'];
const keyOf = part => part?.toLowerCase().replaceAll(' ', '');

function anyDisplay(world, suits = () => true) {
  const { ledger, display } = world.one(
    world.ledgers.flatMap(held =>
      displaysOf(held)
        .filter(suits)
        .map(each => ({ ledger: held, display: each })),
    ),
  );
  return { ledger, display, twin: world.twinOf(ledger, display) };
}

const show = (twin, start, end, part) =>
  changeDays(
    twin,
    ({ day }) => day >= start && day <= end,
    () => ({ part }),
  );

export const partSteps = {
  async turnPage(world) {
    const { ledger, display, twin } = anyDisplay(world);
    const turn = {
      day: world.int(display.start - 5, Math.min(display.end + 5, display.start + 400)),
      part: world.one(PARTS),
    };
    await world.edit(
      ledger,
      held => turnPage(held, display.id, turn, world.context()),
      () => {
        const open = keyOf(dayOf(twin, turn.day).part);
        const next = twin.days.find(({ day, part }) => day > turn.day && keyOf(part) !== open);
        show(twin, turn.day, next ? next.day - 1 : FAR, turn.part);
      },
    );
  },
  async planPages(world) {
    const { ledger, display, twin } = anyDisplay(world, ({ end }) => end >= world.today);
    const start = Math.max(world.today, display.start) + world.one([0, 0, 20]);
    if (start > display.end) throw new NotNow();
    const plan = planPages(
      ledger,
      display.id,
      { parts: world.some(PARTS), start, changeover: world.int(0, 6) },
      world.context(),
    );
    if (plan.rows[0].refusal) throw plan.rows[0].refusal;
    await world.commit(plan, () => {
      for (const stay of plan.stays) show(twin, stay.start, FAR, stay.part);
      if (plan.closes !== null) modelEndOn(world.objectOf(ledger), twin, plan.closes, world.model.rooms);
    });
    assert.ok(plan.stays.every((stay, index) => stay.start === (plan.stays[index - 1]?.end ?? start - 1) + 1));
  },
};
