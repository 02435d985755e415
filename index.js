import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { createServices } from './services/createServices.js';

const services = createServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => <App services={services} />);
