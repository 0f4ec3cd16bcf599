import { matchLang, type Place } from '@weather/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { usePhrases } from '../../state/language';
import { dotted } from '../../ui/dotted';
import { Icon } from '../../ui/icon';
import { radius } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOfficialWarnings } from './use-official-warnings';
import { useWarningTimes } from './use-warning-times';
import { WarningSummary } from './warning-summary';

/** The gravest warning, under the issuer's own name for it if the reader shares its language. */
export function WarningBanner({ place, onOpen }: { place: Place; onOpen(): void }) {
  const { terms, warnings: phrases } = usePhrases();
  const { periodOf } = useWarningTimes(place);
  const [gravest, ...others] = useOfficialWarnings(place).warnings;
  if (!gravest) return null;

  const title = matchLang(gravest.lang) === terms.lang ? gravest.event : terms.warningKinds[gravest.kind];
  const detail = dotted(periodOf(gravest), others.length > 0 && phrases.more(others.length));
  return (
    <Touchable testID="warning-banner" onPress={onOpen} style={styles.banner}>
      <WarningSummary title={title} detail={detail}>
        <Icon icon={ChevronRight} color="danger" mirror />
      </WarningSummary>
    </Touchable>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: radius.card, overflow: 'hidden', outlineOffset: 0 } });
