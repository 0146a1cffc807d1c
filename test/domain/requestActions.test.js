import { randomUUID } from "node:crypto";
import { REQUEST_ACTIONS } from "../../src/domain/requestActions";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";

const server = setUpTestServer();
let office;
let timedSignal;

beforeAll(async () => {
  office = await createOffice(server);
  const signalFields = { label: "Dilating", colour: "#6A3AB2", urgency: 2, alertDelayMinutes: 20 };
  timedSignal = await office.admin.httpClient.post("/signals", signalFields);
});

const createRequestAfter = async (memberName, action) =>
  office[memberName].postTransition(await office.createRequest(), action);

/** Each request is from Staff A to Provider B. */
const REQUEST_FACTORIES = {
  timed: () => office.createRequest({ signalTypeId: timedSignal.id }),
  waiting: () => office.createRequest(),
  acknowledged: () => createRequestAfter("providerB", "ack"),
  done: () => createRequestAfter("providerB", "done"),
  cancelled: () => createRequestAfter("staff", "cancel"),
};

const pickComparedFields = ({ status, assigneeId, targetMemberId, roomId, cancelledById }) => ({
  status,
  assigneeId,
  targetMemberId,
  roomId,
  cancelledById,
});

const getPayload = (request, action) =>
  action === "reassign"
    ? { ...office.providerC.target, roomId: office.otherRoom.id }
    : { ...REQUEST_ACTIONS[action].getPayload?.(request) };

const applyWithTable = (request, action, member) => {
  const { isAllowed, getChanges } = REQUEST_ACTIONS[action];
  if (!isAllowed(request, member)) return request;
  return { ...request, ...getChanges({ memberId: member.id, payload: getPayload(request, action) }) };
};

const applyOnServer = async (request, action, member) => {
  const body = { ...getPayload(request, action), clientId: randomUUID(), action };
  try {
    return await member.httpClient.post(`/requests/${request.id}/transition`, body);
  } catch (error) {
    if (error.status === 403 || error.status === 409) return request;
    throw error;
  }
};

describe.each(Object.keys(REQUEST_ACTIONS))("the table predicts the server's result of %s", (action) => {
  describe.each(Object.keys(REQUEST_FACTORIES))("on a %s request", (state) => {
    test.each(["staff", "providerB", "providerC", "admin"])("for %s", async (memberName) => {
      const request = await REQUEST_FACTORIES[state]();

      const predictedRequest = applyWithTable(request, action, office[memberName]);
      const storedRequest = await applyOnServer(request, action, office[memberName]);

      expect(pickComparedFields(predictedRequest)).toEqual(pickComparedFields(storedRequest));
    });
  });
});
