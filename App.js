import AppProviders from "./src/components/providers/AppProviders";
import RootNavigator from "./src/navigation/RootNavigator";

const App = ({ runtime }) => (
  <AppProviders runtime={runtime}>
    <RootNavigator />
  </AppProviders>
);

export default App;
