import { z } from "zod";
import { createMemberStorage } from "./memberStorage";

export const ORIGIN_RECORD_NAME = "serverUrl";

/**
 * Records that the stored records of `memberId` belong to `serverUrl`, and first erases them if they came
 * from another server. Two servers have the same member ids when one runs a copy of the other's database.
 */
export const bindRecordsToServer = async ({ memberId, serverUrl }, { storage, scheduler, logError }) => {
  const createStorage = () => createMemberStorage({ storage, scheduler, logError, memberId });
  const createOriginRecord = (memberStorage) => memberStorage.createRecord(ORIGIN_RECORD_NAME, z.string());

  const storedServerUrl = await createOriginRecord(createStorage()).load();
  if (storedServerUrl === serverUrl) return;
  if (storedServerUrl !== null) await createStorage().clear();

  const memberStorage = createStorage();
  await createOriginRecord(memberStorage).save(serverUrl);
  await memberStorage.close();
};
