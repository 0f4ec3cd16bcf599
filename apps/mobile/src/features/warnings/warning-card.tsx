import type { Place, Warning } from '@weather/core';
import { StyleSheet, View } from 'react-native';
import { usePhrases } from '../../state/language';
import { Card } from '../../ui/card';
import { CreditLine } from '../../ui/credit-line';
import { dotted } from '../../ui/dotted';
import { ExternalLink } from '../../ui/external-link';
import { Text, type TextProps } from '../../ui/text';
import { space } from '../../ui/theme';
import { useWarningTimes } from './use-warning-times';
import { WarningSummary } from './warning-summary';

/** The issuer's words, unchanged and only ever as text. */
const IssuerText = (props: TextProps) =>
  props.children ? <Text selectable accessibilityLanguage={props.lang} {...props} /> : null;

export function WarningCard({ warning, place }: { warning: Warning; place: Place }) {
  const { periodOf, issueTimeOf } = useWarningTimes(place);
  const { warnings: phrases } = usePhrases();
  const { lang, severity } = warning;
  const detail = dotted(severity !== 'unknown' && phrases.severities[severity], periodOf(warning));
  return (
    <Card testID="warning" padded={false}>
      <WarningSummary title={warning.event} detail={detail} heading={2} lang={lang} />
      <View style={styles.body}>
        <IssuerText lang={lang} weight="medium">
          {warning.headline}
        </IssuerText>
        <IssuerText lang={lang} size="caption" color="muted">
          {warning.area}
        </IssuerText>
        <IssuerText lang={lang}>{warning.description}</IssuerText>
        {warning.instruction ? (
          <View>
            <Text weight="medium" heading={3}>
              {phrases.whatToDo}
            </Text>
            <IssuerText lang={lang}>{warning.instruction}</IssuerText>
          </View>
        ) : null}
        <Text size="caption" color="muted">
          {dotted(phrases.issuedBy(warning.issuer), issueTimeOf(warning))}
        </Text>
        <IssuerText size="caption" color="muted">
          {warning.notice}
        </IssuerText>
        <CreditLine credit={warning.credit}>
          {warning.url ? <ExternalLink size="caption" url={warning.url} label={phrases.original} /> : null}
        </CreditLine>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { gap: space.md, padding: space.lg } });
