import { useEffect } from 'react';
import { useAccount, useIsOffline } from '../../shared/hooks/index.js';
import { lazyRoutes } from '../lazyRoutes.js';

const { routes, preload } = lazyRoutes(
  () => import('../../features/meals/screens/index.js'),
  [
    { name: 'MealLog', path: 'meals', screen: 'MealLogScreen' },
    { name: 'Meal', path: 'meals/:date/:id', screen: 'MealScreen' },
  ],
);

function Background() {
  const opened = useAccount();
  const offline = useIsOffline();
  // It starts anew when the connection returns, which sends the meals that waited.
  useEffect(() => {
    const started = preload().then(
      ({ startMeals }) => startMeals(opened),
      () => null,
    );
    return () => void started.then((stop) => stop?.());
  }, [opened, offline]);
  return null;
}

export const meals = { routes, Background, onSignOut: async (accountId) => (await preload()).eraseMeals(accountId) };
