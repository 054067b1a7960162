import { registerRootComponent } from 'expo';
import { App } from '../app/App.jsx';
import { exposeDevControls } from './browser/devControls.js';
import { TestLoginSheet } from './browser/TestLoginSheet.jsx';
import { createDevServices } from './createDevServices.js';

const services = createDevServices();
exposeDevControls(services);

function DevApp() {
  return (
    <>
      <App services={services} />
      <TestLoginSheet idTokenProvider={services.idTokenProvider} />
    </>
  );
}

registerRootComponent(DevApp);
