import { getLateness } from "../../domain/lateness";
import { useServerTime } from "../useServerTime";

/** The name of the theme colour that fills a card or a tile, by lateness. */
export const LATENESS_FILLS = { normal: "surface", warning: "warningSurface", critical: "errorSurface" };

/** @returns {"normal" | "warning" | "critical"} */
export const useLateness = (request) => useServerTime((now) => getLateness(request, now));
