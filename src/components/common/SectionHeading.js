import ThemedText from "./ThemedText";

const SectionHeading = (textProps) => (
  <ThemedText role="heading" aria-level={2} variant="label" color="mutedText" {...textProps} />
);

export default SectionHeading;
