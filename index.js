import { registerRootComponent } from 'expo';
import { App } from './app/App.jsx';
import { createPhoneServices } from './app/phone/createPhoneServices.js';

const services = createPhoneServices();

function PhoneApp() {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
