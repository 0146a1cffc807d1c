import { z } from "zod";
import { INTERRUPTION_FILTERS, RINGER_MODES } from "../constants/android";
import { CHANNEL_IMPORTANCE } from "../watchProtocol/notifications";

/** The response to a notification update, as `SystemState.kt` writes it. */
const systemStateSchema = z.object({
  areNotificationsEnabled: z.boolean(),
  // An older watch app omits the other fields. Without `channels`, it confirms no delivery.
  isCharging: z.boolean().optional(),
  isLocked: z.boolean().optional(),
  interruptionFilter: z.number().optional(),
  ringerMode: z.number().optional(),
  channels: z
    .array(
      z.object({
        id: z.string(),
        importance: z.number(),
        canBypassDnd: z.boolean(),
        hasSound: z.boolean(),
        hasVibration: z.boolean(),
      }),
    )
    .default([]),
});

/** @typedef {z.infer<typeof systemStateSchema>} SystemState */

/** @returns {SystemState} */
export const parseSystemState = (text) => systemStateSchema.parse(JSON.parse(text));

const isBlockedByFilter = (channel, filter) =>
  filter === INTERRUPTION_FILTERS.none ||
  filter === INTERRUPTION_FILTERS.alarms ||
  (filter === INTERRUPTION_FILTERS.priority && !channel.canBypassDnd);

const isChannelSilenced = ({ channels, interruptionFilter, ringerMode }, channelId) => {
  const channel = channels.find(({ id }) => id === channelId);
  if (!channel || channel.importance < CHANNEL_IMPORTANCE.default) return true;
  if (isBlockedByFilter(channel, interruptionFilter)) return true;
  const canSound = channel.hasSound && ringerMode === RINGER_MODES.normal;
  const canVibrate = channel.hasVibration && ringerMode !== RINGER_MODES.silent;
  return !canSound && !canVibrate;
};

/** Returns the keys of `ALERT_RESTRICTIONS` that applied to a notification posted on `channel`. */
export const listWatchRestrictions = (systemState, channel) => {
  // A channel with neither is silent by the member's preferences, which the alert runner reports.
  const hasOutput = channel.tone !== null || channel.vibrationPattern.length > 0;
  const restrictions = [];
  if (!systemState.areNotificationsEnabled) restrictions.push("watchNotificationsOff");
  if (hasOutput && isChannelSilenced(systemState, channel.id)) restrictions.push("watchSilenced");
  if (systemState.isCharging) restrictions.push("watchCharging");
  if (systemState.isLocked) restrictions.push("watchLocked");
  return restrictions;
};
