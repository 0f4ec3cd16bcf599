import SquarePen from 'lucide-react-native/icons/square-pen';
import { ChatFooter } from '../features/chat/chat-footer';
import { selectExchanges } from '../features/chat/conversation';
import { Messages } from '../features/chat/messages';
import { Narrator } from '../features/chat/voice/narrator';
import { stopReading } from '../features/chat/voice/read-aloud';
import { fetchTimeOf } from '../features/forecast/fetch-time';
import { useActivePlace, usePlaceName } from '../state/active-place';
import { exchangesReplaced } from '../state/chat';
import { useNow } from '../state/clock';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { useFormatter, usePhrases } from '../state/language';
import { useForecast } from '../state/weather';
import { dotted } from '../ui/dotted';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import { useHasLargeText } from '../ui/use-layout';

// Main's microphone loads this from here, since the code that two lazy scripts share joins the first load.
export { listen } from '../features/chat/voice/listen';

/** Names the place and the forecast that replies go by. */
function useSubtitle(): string {
  const { chat } = usePhrases();
  const format = useFormatter();
  const now = useNow();
  const place = useActivePlace();
  const name = usePlaceName()(place);
  const forecast = useForecast(place).data;
  const hasLargeText = useHasLargeText();
  if (!forecast || hasLargeText) return name;
  const { date, time } = fetchTimeOf(forecast, now, format);
  return dotted(name, chat.forecastFrom(date ?? time));
}

export default function ChatScreen() {
  const dispatch = useAppDispatch();
  const { chat } = usePhrases();
  const hasMessages = useAppSelector((state) => selectExchanges(state).length > 0);

  function startOver() {
    dispatch(exchangesReplaced([]));
    void dispatch(stopReading());
  }

  return (
    <Screen
      title={chat.title}
      subtitle={useSubtitle()}
      action={hasMessages && <IconButton icon={SquarePen} label={chat.startOver} onPress={startOver} />}
      scroll={false}
      footer={<ChatFooter />}
    >
      <Messages />
      <Narrator />
    </Screen>
  );
}
