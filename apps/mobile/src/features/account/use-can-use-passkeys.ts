import { useEffect, useState } from 'react';
import { useServices } from '../../state/hooks';

/** True until the device says otherwise, since most can, and the buttons should not jump. */
export function useCanUsePasskeys(): boolean {
  const { auth } = useServices();
  const [canUse, setCanUse] = useState(true);
  useEffect(() => void auth.canUsePasskeys().then(setCanUse), [auth]);
  return canUse;
}
