import Banner from "../common/Banner";

const Disclaimer = () => (
  <Banner
    isInline
    tone="info"
    icon="information-circle"
    message="Not for emergencies or patient care decisions"
  />
);

export default Disclaimer;
