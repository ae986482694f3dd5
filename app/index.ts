import { registerRootComponent } from 'expo';
import './src/services/cleaners';
import { App } from './src/App';

registerRootComponent(App);
