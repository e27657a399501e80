import { expect, test } from '../support/fixtures';
import { Simulation } from './Simulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const STEP_COUNT = 150;
const ENTITIES = ['client', 'estimate', 'lineItem', 'capture', 'roomScan'];

const listRecords = page => ENTITIES.flatMap(entity => page[`${entity}s`]);

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`three phones converge without losing an edit, seed ${seed}`, async ({
    business,
    baseURL,
  }) => {
    await business.createDraft();
    await business.createDraft();
    const { owner } = business;
    const simulation = new Simulation(seed);
    try {
      for (const { token } of [owner, owner, await business.addMember()]) {
        await simulation.addPhone(new URL(baseURL).origin, token);
      }

      await simulation.runSteps(STEP_COUNT);
      await simulation.settle();
      const lostEdits = simulation.log.listLostEdits(
        listRecords(await business.pullRecords()),
      );
      expect(lostEdits, 'edits lost without a warning').toEqual([]);

      await simulation.resolveFailures();
      const page = await business.pullRecords();
      const serverRecords = Object.fromEntries(
        listRecords(page).map(record => [record.id, record]),
      );
      for (const phone of simulation.phones) {
        expect(
          await simulation.readVisibleRecords(phone, ENTITIES),
          `records of ${phone.name}`,
        ).toEqual(serverRecords);
      }

      const numbers = new Set(page.estimates.map(({ number }) => number));
      const creations = page.timelineEvents.filter(e => e.kind === 'created');
      expect(numbers.size, 'distinct numbers').toBe(page.estimates.length);
      expect(creations, 'creations').toHaveLength(page.estimates.length);
    } finally {
      await test.info().attach('steps', { body: simulation.trace.join('\n') });
      await simulation.stop();
    }
  });
}
