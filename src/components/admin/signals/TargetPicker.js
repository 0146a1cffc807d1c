import { useState } from "react";
import { Modal } from "react-native";
import { getTargetMembers, getTargetName, isSameTarget } from "../../../domain/targets";
import { useDirectory } from "../../../hooks/useSession";
import Avatar from "../../common/Avatar";
import ListRow from "../../common/ListRow";
import OptionRow from "../../common/OptionRow";
import Panel from "../../common/Panel";
import ScreenLayout from "../../layouts/ScreenLayout";
import WindowFrame from "../../layouts/WindowFrame";
import MemberOption from "../../members/MemberOption";
import TargetAvatar from "../../members/TargetAvatar";
import TargetOptions from "./TargetOptions";

const getRowProps = (target, directory) => {
  if (!target) return { title: "No default", leading: <Avatar icon="remove" intent="neutral" /> };
  const title = getTargetName(target, directory);
  return {
    title,
    subtitle: getTargetMembers(target, directory).length === 0 && "Has nobody to receive it now",
    leading: <TargetAvatar target={target} />,
  };
};

/** A row with the chosen `Target`, or null for none, that shows the list of all targets. */
const TargetPicker = ({ label, value, onValueChange }) => {
  const directory = useDirectory();
  const [isListVisible, setIsListVisible] = useState(false);
  const hideList = () => setIsListVisible(false);
  const selectedRowProps = getRowProps(value, directory);

  const renderOption = ({ target }) => {
    const optionProps = {
      isSelected: target && value ? isSameTarget(target, value) : target === value,
      onPress: () => {
        onValueChange(target);
        hideList();
      },
    };
    return target?.targetKind === "person" ? (
      <MemberOption member={directory.membersById[target.targetMemberId]} {...optionProps} />
    ) : (
      <OptionRow {...getRowProps(target, directory)} {...optionProps} />
    );
  };

  return (
    <Panel>
      <ListRow
        {...selectedRowProps}
        aria-label={`${label}: ${selectedRowProps.title}`}
        onPress={() => setIsListVisible(true)}
      />
      {isListVisible && (
        <Modal animationType="fade" aria-label={label} onRequestClose={hideList}>
          <WindowFrame>
            <ScreenLayout title={label} onBack={hideList} isCloseButton isScrollable={false}>
              <TargetOptions renderOption={renderOption} />
            </ScreenLayout>
          </WindowFrame>
        </Modal>
      )}
    </Panel>
  );
};

export default TargetPicker;
