import ActionButton from "../common/ActionButton";

const ShowAllButton = ({ isExpanded, onExpandedChange }) => (
  <ActionButton
    label={isExpanded ? "Show fewer" : "Show all"}
    icon={isExpanded ? "chevron-up" : "chevron-down"}
    variant="text"
    aria-expanded={isExpanded}
    onPress={() => onExpandedChange(!isExpanded)}
  />
);

export default ShowAllButton;
