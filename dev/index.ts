import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevelopmentServices } from './app/createDevelopmentServices';
import { DevelopmentApp } from './app/DevelopmentApp';

const services = createDevelopmentServices();

registerRootComponent(() => createElement(DevelopmentApp, { services }));
