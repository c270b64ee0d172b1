import { registerRootComponent } from 'expo';
import { App } from './src/app';
import { phoneServices } from './src/platform/phone';

const services = phoneServices();

registerRootComponent(() => <App services={services} />);
