import LinkError from "../../components/auth/LinkError";

const DamagedLinkScreen = () => <LinkError error={{ code: "link_damaged" }} />;

export default DamagedLinkScreen;
