import { accountRoutes } from './account';
import { appLinkRoutes } from './app-links';
import { authRoutes } from './auth';
import { chatRoutes } from './chat';
import { placeRoutes } from './places';
import { serviceRoutes } from './service';
import { summaryRoutes } from './summaries';
import { weatherRoutes } from './weather';
import { webcamRoutes } from './webcams';

export const routes = {
  ...accountRoutes,
  ...appLinkRoutes,
  ...authRoutes,
  ...chatRoutes,
  ...placeRoutes,
  ...serviceRoutes,
  ...summaryRoutes,
  ...weatherRoutes,
  ...webcamRoutes,
};
