// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {createPorts} from './phone/ports';
import {startServices} from './src/services/createServices';

const ports = createPorts({
  backendAddress: process.env.MASMA_BACKEND_URL,
  startWithoutScreen: () => startServices(ports),
});

function Root() {
  return <App ports={ports} />;
}

AppRegistry.registerComponent(name, () => Root);
