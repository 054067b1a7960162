import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './app/App.jsx';
import { createPhoneServices } from './app/phone/createPhoneServices.js';

// RootNavigator hides the splash screen once the log has loaded.
preventAutoHideAsync();

const services = createPhoneServices();

function PhoneApp() {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
