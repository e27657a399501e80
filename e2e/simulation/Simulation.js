import { createHeadlessDevice } from '../../dev/testDevice/createHeadlessDevice';
import { TestPhone } from '../../dev/testKit/TestPhone';
import { CodedError } from '../../src/api/CodedError';
import { selectEstimates } from '../../src/store/estimates';
import {
  selectFailures,
  selectWaitingChangeCount,
  synchronize,
} from '../../src/store/syncStatus';
import { loadEstimate } from '../../src/store/useEstimateDetails';
import { ACTIONS, resolveFailure } from './actions';
import { EditLog } from './EditLog';
import { FaultyNetwork } from './FaultyNetwork';
import { Random } from './Random';

const ACTION_WEIGHTS = Object.fromEntries(
  Object.entries(ACTIONS).map(([name, [weight]]) => [name, weight]),
);

/**
 * Several phones of one business, each running the app's own store, sync engine and SQLite. The
 * seed fixes the random choices; the interleaving of requests still varies from run to run.
 */
export class Simulation {
  log = new EditLog();
  phones = [];
  /** One line per step, for reading a failure. */
  trace = [];

  constructor(seed) {
    this.seed = seed;
    this.random = new Random(seed);
  }

  async addPhone(apiUrl, token) {
    const name = `phone ${this.phones.length + 1}`;
    const network = new FaultyNetwork(
      new Random(`${this.seed} ${name}`),
      this.log.recordPush,
    );
    const phone = new TestPhone(createHeadlessDevice(network), apiUrl);
    this.phones.push(Object.assign(phone, { name, network }));
    await phone.device.keychain.setToken(token);
    await phone.start();
    await phone.dispatch(synchronize());
  }

  async runSteps(stepCount) {
    const { phones, log, random } = this;
    phones.forEach(phone => (phone.network.isReliable = false));
    for (let step = 0; step < stepCount; step++) {
      const phone = random.pickItem(phones);
      const name = random.pickWeightedKey(ACTION_WEIGHTS);
      let outcome = 'ok';
      try {
        await ACTIONS[name][1]({ phone, log, random });
      } catch (error) {
        if (!(error instanceof CodedError) || error.code === 'storage_failed') {
          throw error;
        }
        outcome = error.code;
      }
      this.trace.push(`${phone.name} ${name} ${outcome} (${log.textCount})`);
    }
  }

  /** Repairs the network, and syncs until no change waits and every phone has pulled the last. */
  async settle() {
    const { phones, log } = this;
    phones.forEach(phone => {
      phone.network.isReliable = true;
      phone.controls.setOnline(true);
    });
    for (const phone of phones) {
      // The first attempt may join a run that began on the faulty network.
      await phone.dispatch(synchronize()).catch(() => {});
      do {
        await phone.dispatch(synchronize());
      } while (phone.select(selectWaitingChangeCount) > 0);
    }
    for (const phone of phones) {
      await phone.dispatch(synchronize());
      log.recordWarnings(phone.store.getState().sync);
    }
  }

  /** Resolves every failure as a user could. */
  async resolveFailures() {
    const { phones, log, random } = this;
    const hasFailure = phone => phone.select(selectFailures).length > 0;
    while (phones.some(hasFailure)) {
      for (const phone of phones) {
        for (const failure of phone.select(selectFailures)) {
          await resolveFailure({ phone, log, random }, failure);
        }
      }
      await this.settle();
    }
  }

  /** @returns {Promise<Record<string, object>>} The `entities` that `phone` shows, by id. */
  async readVisibleRecords(phone, entities) {
    const estimateIds = phone.select(selectEstimates).map(({ id }) => id);
    await Promise.all(estimateIds.map(id => phone.dispatch(loadEstimate(id))));
    const { records } = phone.store.getState();
    return Object.fromEntries(
      entities
        .flatMap(entity => [...records[entity]])
        .filter(([, { estimateId }]) =>
          [undefined, ...estimateIds].includes(estimateId),
        ),
    );
  }

  stop() {
    return Promise.all(this.phones.map(phone => phone.stop()));
  }
}
