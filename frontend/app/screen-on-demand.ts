import { onDemand } from '../components/layouts/onDemand';

export const screenOnDemand = onDemand('screens', () => import('../components/screens/on-demand'));
