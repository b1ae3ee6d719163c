import { onDemand } from '../components/layouts/onDemand';

const loadScreens = () => import('../components/screens/on-demand');

type Screens = Awaited<ReturnType<typeof loadScreens>>;

export const screenOnDemand = <Name extends keyof Screens>(
  name: Name,
  options?: Parameters<typeof onDemand>[2],
) => onDemand(loadScreens, name, options);
