import { registerRootComponent } from 'expo';

import App from './App';
import { registerWidget } from './components/widgets/registerWidget';

registerRootComponent(App);
registerWidget();
