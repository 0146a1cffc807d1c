import { useAnnouncement } from "../../hooks/useAnnouncement";
import ThemedText from "../common/ThemedText";

const StepQuestion = ({ children }) => {
  useAnnouncement(children);
  return (
    <ThemedText role="heading" aria-level={2} variant="title">
      {children}
    </ThemedText>
  );
};

export default StepQuestion;
