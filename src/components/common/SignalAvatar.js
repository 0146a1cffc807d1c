import { useSignalColor } from "../../hooks/useTheme";
import { getSignalIcon } from "../../utils/directory";
import Avatar from "./Avatar";

const SignalAvatar = ({ signal, diameter }) => (
  <Avatar icon={getSignalIcon(signal)} color={useSignalColor(signal.colour)} diameter={diameter} />
);

export default SignalAvatar;
