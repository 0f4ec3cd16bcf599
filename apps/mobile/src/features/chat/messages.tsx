import { useEffect, useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useActivePlace } from '../../state/active-place';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { SCROLLER_TAB_INDEX } from '../../ui/scroller-tab-index';
import { dropOutdated, selectExchanges } from './conversation';
import { ExchangeBubbles } from './exchange';
import { FollowUps } from './follow-ups';
import { loadLanguage } from './on-device';
import { Starters } from './starters';
import { useNewestInView } from './use-newest-in-view';

function useExchanges() {
  const dispatch = useAppDispatch();
  const exchanges = useAppSelector(selectExchanges);
  const isInFront = useAppSelector((state) => state.device.isInFront);
  const placeId = useActivePlace().id;
  const lang = exchanges.at(-1)?.reply?.lang;

  // biome-ignore lint/correctness/useExhaustiveDependencies: another place or a return is a reason to check again.
  useLayoutEffect(() => dispatch(dropOutdated()), [dispatch, placeId, isInFront]);

  // A browser must fetch the conversation's language while it still has a connection.
  useEffect(() => {
    if (lang) loadLanguage(lang).catch(() => {});
  }, [lang]);

  return exchanges;
}

/** Not a live region: the narrator decides who voices a reply. */
export function Messages() {
  const { chat } = usePhrases();
  const exchanges = useExchanges();
  const { listProps, onNewestLayout } = useNewestInView();
  const newest = exchanges.at(-1);
  if (!newest) return <Starters />;
  return (
    <ScrollView
      role="region"
      aria-label={chat.conversation}
      tabIndex={SCROLLER_TAB_INDEX}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    >
      {exchanges.map((exchange) => (
        <View key={exchange.id} onLayout={exchange === newest ? onNewestLayout : undefined}>
          <ExchangeBubbles exchange={exchange} />
          {exchange === newest && <FollowUps at="list" />}
        </View>
      ))}
    </ScrollView>
  );
}
