import { router } from 'expo-router';

/** Back from a job leads Home, as the steps before it are used up. */
export const openJob = (id: string): void => {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/job', params: { id } });
};
