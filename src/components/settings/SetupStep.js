import { View } from "react-native";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";

const SetupStep = ({ isDone, ...rowProps }) => (
  <ListRow
    leading={
      <View role="img" aria-label={isDone ? "Finished" : "To do"}>
        {isDone ? (
          <Icon name="checkmark-circle" size={24} color="success" />
        ) : (
          <Icon name="ellipse-outline" size={24} color="outline" />
        )}
      </View>
    }
    {...rowProps}
  />
);

export default SetupStep;
