import { getCalendars, getLocales } from "expo-localization";

export const getAndroidTimeSettings = () => ({
  locale: getLocales()[0].languageTag,
  uses24HourClock: getCalendars()[0].uses24hourClock,
});
