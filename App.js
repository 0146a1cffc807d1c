import { ErrorBoundary } from "react-error-boundary";
import AppProviders from "./src/components/providers/AppProviders";
import RootNavigator from "./src/navigation/RootNavigator";
import ErrorScreen from "./src/screens/ErrorScreen";

const App = ({ runtime }) => (
  <AppProviders runtime={runtime}>
    <ErrorBoundary
      FallbackComponent={ErrorScreen}
      onError={(error) => runtime.adapters.logError(error, "Rendering the app failed")}
    >
      <RootNavigator />
    </ErrorBoundary>
  </AppProviders>
);

export default App;
