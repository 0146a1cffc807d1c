import { Image } from "react-native";
import { watchColors } from "../../../src/constants/watchTheme";

const ICON_SOURCES = {
  alert: require("../../assets/alert.png"),
  bell: require("../../assets/bell.png"),
  checkmark: require("../../assets/checkmark.png"),
  clock: require("../../assets/clock.png"),
  download: require("../../assets/download.png"),
  lock: require("../../assets/lock.png"),
  offline: require("../../assets/offline.png"),
  person: require("../../assets/person.png"),
  phone: require("../../assets/phone.png"),
  send: require("../../assets/send.png"),
};

/** Decorative: the text beside it carries the meaning. */
const WatchIcon = ({ name, size, color }) => (
  <Image
    aria-hidden
    source={ICON_SOURCES[name]}
    tintColor={watchColors[color]}
    fadeDuration={0}
    style={{ width: size, height: size }}
  />
);

export default WatchIcon;
