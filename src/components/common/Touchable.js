import { TouchableRipple } from "react-native-paper";

/** A control with a ripple that follows its corners, and a hover and focus state on a computer. */
const Touchable = ({ role = "button", onPress, children, ...rippleProps }) => {
  // In a browser, React Native presses only the role "button" with the space bar.
  const handleKeyDown = (event) => {
    if (event.key !== " " || role === "button" || rippleProps.disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <TouchableRipple
      borderless
      role={role}
      onPress={() => onPress()}
      onKeyDown={handleKeyDown}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
};

export default Touchable;
