import { registerRootComponent } from 'expo';
import './browser/preview.css';
import DevApp from './DevApp';

registerRootComponent(DevApp);
