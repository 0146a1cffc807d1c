import { getSignalIcon } from "../../domain/directory";
import { useSignalColor } from "../../hooks/useTheme";
import Avatar from "../common/Avatar";

const SignalAvatar = ({ signal, diameter }) => (
  <Avatar icon={getSignalIcon(signal)} color={useSignalColor(signal.colour)} diameter={diameter} />
);

export default SignalAvatar;
