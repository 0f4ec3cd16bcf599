import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';
import { appOpened, useOnEvent } from '../../state/events';
import { useAppDispatch, useAppSelector, useServices } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { checkPushAccess } from '../../state/summaries/push';
import { selectWantsPush } from '../../state/summaries/schedules';
import type { RootState } from '../../state/types';
import { Banner } from '../../ui/banner';
import type { Action } from '../../ui/touchable';
import { allowPush } from './allow-push';
import { useEmailAccess } from './use-email-access';
import type { SummaryForm } from './use-summary-form';

function selectObstacle(state: RootState) {
  const { access, lacksToken, registeredToken } = state.push;
  if (access === 'granted') return lacksToken && !registeredToken ? 'noToken' : undefined;
  // With nothing saved yet, it is saving that asks.
  return access === 'unasked' && !selectWantsPush(state) ? undefined : access;
}

/** Says why this device will not get the push, with the way out. */
export function PushNotice({ form: { draft, edit }, onSignIn }: { form: SummaryForm; onSignIn(): void }) {
  const dispatch = useAppDispatch();
  const { summaries: phrases, common } = usePhrases();
  const { openSettings, platform } = useServices().push;
  const emailAccess = useEmailAccess();
  const obstacle = useAppSelector(selectObstacle);

  useEffect(() => void dispatch(checkPushAccess()), [dispatch]);
  useOnEvent([appOpened], () => dispatch(checkPushAccess()));

  function wayOut(): Action | undefined {
    if (obstacle === 'unasked') return { label: phrases.allow, onPress: () => void dispatch(allowPush()) };
    if (obstacle === 'denied' && openSettings) return { label: common.openSettings, onPress: openSettings };
    if (emailAccess === 'guest') return { label: phrases.useEmail, onPress: onSignIn };
    if (emailAccess !== 'granted' || draft.channels.includes('email')) return undefined;
    return { label: phrases.useEmail, onPress: () => edit({ channels: ['push', 'email'] }) };
  }

  if (!obstacle || !draft.channels.includes('push')) return null;
  const reason = phrases.pushObstacles[obstacle === 'noToken' && platform === 'android' ? 'noGoogle' : obstacle];
  return <Banner tone="caution" icon={BellOff} title={phrases.noPushHere} message={reason} action={wayOut()} />;
}
