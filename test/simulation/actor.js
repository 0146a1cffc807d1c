import { setTimeout as sleep } from "node:timers/promises";
import { describeDelivery } from "../../src/domain/delivery";
import { createFakeStorage } from "../fakes/fakeStorage";
import { startDevice } from "../support/device";
import { startPhoneAndWatch } from "../support/watch";
import { startFreezableProxy } from "./freezableProxy";

const WRITE_LATENCY_MS = 20;

/** Each write takes time, as on a phone, so that events and faults also occur during a write. */
const createSlowStorage = () => {
  const storage = createFakeStorage();
  const setItem = async (key, value) => {
    await sleep(WRITE_LATENCY_MS);
    await storage.setItem(key, value);
  };
  return { ...storage, setItem };
};

/** Appends a `{ requestId, responseTime }` to `receiptCalls` for each receipt that `session` posts. */
const recordReceiptCalls = ({ httpClient }, receiptCalls) => {
  const { post } = httpClient;
  httpClient.post = async (path, ...otherArguments) => {
    // The server can apply a call without a response at any later time.
    const call = { requestId: path.match(/^\/requests\/(.+)\/receipt$/)?.[1], responseTime: Infinity };
    if (call.requestId) receiptCalls.push(call);
    const response = await post(path, ...otherArguments);
    call.responseTime = Date.now();
    return response;
  };
};

/** Starts one phone, with or without a watch, and records what it sends and what it shows its member. */
export const startActor = async (server, member, hasWatch) => {
  const serverProxy = await startFreezableProxy(server.port);
  const phoneOptions = { member, storage: createSlowStorage() };
  // A full run's snapshots would take gigabytes of memory.
  const watchOptions = { unrecordedTypes: ["snapshot"] };
  const { phone, watch } = hasWatch
    ? await startPhoneAndWatch(serverProxy, { ...phoneOptions, watchOptions })
    : { phone: await startDevice(serverProxy, phoneOptions), watch: null };
  // The outbox keeps only its latest results.
  const results = new Map();
  const toastClientIds = new Set();
  const receiptCalls = [];
  // Each version of a sent request that read "Delivered", with its text.
  const deliveredTexts = new Map();
  const unattendedClientIds = new Set();

  const recordResults = ({ outboxResults, requests }, previousState) => {
    if (outboxResults === previousState.outboxResults) return;
    for (const result of outboxResults.filter(({ clientId }) => !results.has(clientId))) {
      const requestAfterResponse = requests.find(({ clientId }) => clientId === result.request?.clientId);
      results.set(result.clientId, { ...result, requestAfterResponse });
    }
  };

  const recordDeliveredTexts = ({ openRequests, directory }) => {
    for (const request of openRequests.filter(({ senderId }) => senderId === member.id)) {
      const text = describeDelivery(request, directory, Date.now())?.text;
      if (text?.startsWith("Delivered")) deliveredTexts.set(request, text);
    }
  };

  const recordUnattendedToasts = (state) =>
    state.unattendedClientIds.forEach((clientId) => unattendedClientIds.add(clientId));

  const startRecording = () => {
    const session = phone.getSession();
    const alertStore = phone.runtime.deviceAlerts.store;
    recordReceiptCalls(session, receiptCalls);
    const unsubscribeFunctions = [
      session.store.subscribe(recordResults),
      session.store.subscribe(recordDeliveredTexts),
      alertStore.subscribe(recordUnattendedToasts),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
  let stopRecording = startRecording();

  const restart = async () => {
    // A stopped session can still receive a response, which a killed process would never read.
    await phone.restart(stopRecording);
    stopRecording = startRecording();
  };

  /** Marks the rejections that the app would show in a toast as reported. */
  const readToasts = async () => {
    for (const result of phone.getState().outboxResults) {
      if (phone.runtime.deviceAlerts.getRejectionReporter(result, phone.getState()) !== "toast") continue;
      toastClientIds.add(result.clientId);
      await phone.getSession().markResultReported(result.clientId);
    }
  };

  return {
    member,
    phone,
    watch,
    serverProxy,
    tapClientIds: [],
    // A `{ clientId, changes }` for each status that was set on the phone.
    statusTaps: [],
    results,
    toastClientIds,
    receiptCalls,
    deliveredTexts,
    unattendedClientIds,
    restart,
    readToasts,
  };
};
