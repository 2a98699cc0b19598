import { registerRootComponent } from 'expo';
import { App } from './App';
import './global.css';

registerRootComponent(App);
