import { chatRoutes } from './chat';
import { placeRoutes } from './places';
import { serviceRoutes } from './service';
import { weatherRoutes } from './weather';

export const routes = { ...serviceRoutes, ...weatherRoutes, ...placeRoutes, ...chatRoutes };
