import { registerCleanup } from "../support/cleanup";
import { startDevice } from "../support/device";
import { createOffice } from "../support/office";
import { createTestServer } from "../support/testServer";
import { startPhoneAndWatch } from "../support/watch";

const PHONES_PER_WATCH = 3;

const createMemberFields = (_, index) => ({
  displayName: `Member ${index}`,
  role: ["admin", "staff", "provider", "provider", "staff"][index % 5],
});

/** A zone where it is about noon, so that the office's day does not end during the run. */
const getNoonTimeZone = () => {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc >= 0 ? "+" : ""}${hoursBehindUtc}`;
};

const startServers = async (environment) => {
  const firstServer = createTestServer({ environment });
  await firstServer.start();
  registerCleanup(firstServer.stop);
  const secondServer = createTestServer({ environment, databaseName: firstServer.databaseName });
  await secondServer.start();
  registerCleanup(secondServer.kill);
  return [firstServer, secondServer];
};

/** One phone with or without a watch. It records every result, because the outbox keeps only the latest. */
const startActor = async (server, member, hasWatch) => {
  const { phone, watch } = hasWatch
    ? await startPhoneAndWatch(server, { member })
    : { phone: await startDevice(server, { member }), watch: null };
  const results = new Map();
  const toastClientIds = new Set();

  const subscribeToResults = () =>
    phone.getSession().store.subscribe(({ outboxResults, requests }, previousState) => {
      if (outboxResults === previousState.outboxResults) return;
      for (const result of outboxResults.filter(({ clientId }) => !results.has(clientId))) {
        const requestAfterReply = requests.find(({ clientId }) => clientId === result.request.clientId);
        results.set(result.clientId, { ...result, requestAfterReply });
      }
    });
  let unsubscribe = subscribeToResults();

  const restart = async () => {
    // A call in flight outlives the stopped session, but a killed process would never read its reply.
    await phone.restart(unsubscribe);
    unsubscribe = subscribeToResults();
  };

  /** Marks the results of taps in the app as reported, as the app's toast does. */
  const readToasts = async () => {
    for (const { clientId, source, isReported } of phone.getState().outboxResults) {
      if (isReported || source !== "app") continue;
      toastClientIds.add(clientId);
      await phone.getSession().markResultReported(clientId);
    }
  };

  return { member, phone, watch, tapClientIds: [], results, toastClientIds, restart, readToasts };
};

/** Two server processes on one database, and `deviceCount` phones. Every fifth phone is someone's second. */
export const startClinic = async ({ deviceCount, environment }) => {
  const servers = await startServers(environment);
  const members = Array.from({ length: Math.ceil(deviceCount * 0.8) }, createMemberFields);
  const office = await createOffice(servers[0], { members, timeZone: getNoonTimeZone() });
  const actors = [];
  for (let index = 0; index < deviceCount; index += 1) {
    const member = office.members[index % members.length];
    actors.push(await startActor(servers[index % 2], member, index % PHONES_PER_WATCH === 2));
  }
  return { servers, office, actors };
};
