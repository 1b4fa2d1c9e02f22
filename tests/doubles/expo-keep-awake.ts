import { useEffect } from 'react';
import { phone } from '../phone/phone';

export const activateKeepAwakeAsync = async (tag = 'default') => {
  phone.keptAwake.add(tag);
};

export const deactivateKeepAwake = async (tag = 'default') => {
  phone.keptAwake.delete(tag);
};

export const useKeepAwake = (tag = 'default') =>
  useEffect(() => {
    activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  }, [tag]);
