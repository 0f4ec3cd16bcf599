import MailWarning from 'lucide-react-native/icons/mail-warning';
import { failureOf } from '../../state/failure';
import { useAppDispatch } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { syncNow } from '../../state/sync/sync-now';
import { Banner } from '../../ui/banner';
import { toast } from '../../ui/toast';
import { useResumeEmailMutation } from './endpoints';
import { useEmailAccess } from './use-email-access';

export function BounceNotice() {
  const dispatch = useAppDispatch();
  const { summaries: phrases, common } = usePhrases();
  const [resumeEmail] = useResumeEmailMutation();

  async function resume() {
    const { error } = await resumeEmail({});
    if (error) toast.error(common.failures[failureOf(error).kind]);
    else await dispatch(syncNow());
  }

  if (useEmailAccess() !== 'bounced') return null;
  return (
    <Banner
      tone="danger"
      icon={MailWarning}
      title={phrases.bounced}
      message={phrases.bouncedReason}
      action={{ label: phrases.resumeEmail, onPress: resume }}
    />
  );
}
