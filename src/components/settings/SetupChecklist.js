import { useSetupProgress } from "../../hooks/useSetupProgress";
import SetupSteps from "../admin/SetupSteps";

const SetupChecklist = () => (useSetupProgress().isOpen ? <SetupSteps /> : null);

export default SetupChecklist;
