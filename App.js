import AppProviders from "./src/components/common/AppProviders";
import RootNavigator from "./src/navigation/RootNavigator";

const App = ({ runtime }) => (
  <AppProviders runtime={runtime}>
    <RootNavigator />
  </AppProviders>
);

export default App;
