import Banner from "../common/Banner";

const Disclaimer = () => (
  <Banner
    isInline
    intent="info"
    icon="information-circle"
    message="Not for emergencies or patient care decisions"
  />
);

export default Disclaimer;
