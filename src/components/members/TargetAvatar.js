import Avatar from "../common/Avatar";

const TARGET_ICONS = { next: "flash", group: "people" };

/** A person has their initial in place of an icon. */
const TargetAvatar = ({ targetKind, name }) => <Avatar icon={TARGET_ICONS[targetKind]} name={name} />;

export default TargetAvatar;
