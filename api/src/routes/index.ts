import type { Endpoint } from '../http/endpoint';
import { authRoutes } from './auth';
import { batchRoutes } from './batches';
import { cardRoutes } from './cards';
import { healthRoute } from './health';
import { programRoutes } from './program';
import { shiftRoutes } from './shifts';
import { staffRoutes } from './staff';
import { transactionRoutes } from './transactions';

export const ENDPOINTS: Endpoint[] = [
  healthRoute,
  ...authRoutes,
  ...staffRoutes,
  ...programRoutes,
  ...shiftRoutes,
  ...cardRoutes,
  ...transactionRoutes,
  ...batchRoutes,
];
