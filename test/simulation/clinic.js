import { registerCleanup } from "../support/cleanup";
import { startDevice } from "../support/device";
import { createOffice } from "../support/office";
import { createTestServer } from "../support/testServer";
import { startActor } from "./actor";

const PHONES_PER_WATCH = 3;
const TIMED_SIGNAL = { label: "Numbing", colour: "#AD1457", urgency: 2, alertDelayMinutes: 1 };

const createMemberFields = (_, index) => ({
  displayName: `Member ${index}`,
  role: ["admin", "staff", "provider", "provider", "staff"][index % 5],
});

/** Returns a time zone in which it is about noon, so that the office's day does not end during the run. */
const getNoonTimeZone = () => {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc >= 0 ? "+" : ""}${hoursBehindUtc}`;
};

const startServers = async (environment) => {
  const firstServer = createTestServer({ environment });
  await firstServer.start();
  registerCleanup(firstServer.kill);
  const secondServer = createTestServer({ environment, databaseName: firstServer.databaseName });
  await secondServer.start();
  registerCleanup(secondServer.kill);
  return [firstServer, secondServer];
};

/** Starts a phone that is in the background with a silent ringer, and therefore must confirm nothing. */
const startSilentPhone = async (server, member) => {
  const phone = await startDevice(server, { member });
  phone.appVisibility.setForeground(false);
  phone.alertRestrictions.setNames(["ringerSilent"]);
  return phone;
};

/**
 * Starts two server processes on one database, and `deviceCount` actors, of which every fifth is a member's
 * second phone. Two further providers never act: one has a silent phone, and the other has no device.
 */
export const startClinic = async ({ deviceCount, environment }) => {
  const servers = await startServers(environment);
  const actingMemberCount = Math.ceil(deviceCount * 0.8);
  const members = [
    ...Array.from({ length: actingMemberCount }, createMemberFields),
    { displayName: "Silent provider", role: "provider" },
    { displayName: "Absent provider", role: "provider" },
  ];
  const office = await createOffice(servers[0], {
    // Without stand-in devices, the real sockets and polls decide who is connected.
    members: members.map((fields) => ({ ...fields, isConnected: false })),
    timeZone: getNoonTimeZone(),
  });
  const providerIds = office.members.filter(({ isProvider }) => isProvider).map(({ id }) => id);
  await office.admin.httpClient.patch(`/groups/${office.group.id}`, { memberIds: providerIds });
  const timedSignal = await office.admin.httpClient.post("/signals", TIMED_SIGNAL);

  const silentPhone = await startSilentPhone(servers[1], office.members[actingMemberCount]);
  const actors = [];
  for (let index = 0; index < deviceCount; index += 1) {
    const member = office.members[index % actingMemberCount];
    actors.push(await startActor(servers[index % 2], member, index % PHONES_PER_WATCH === 2));
  }
  return { servers, office, timedSignal, silentPhone, absentMember: office.members.at(-1), actors };
};
