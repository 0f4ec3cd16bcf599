import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import { Platform } from 'react-native';
import { AirCard } from '../features/air/air-card';
import { AskBar } from '../features/chat/ask-bar';
import { Forecast } from '../features/forecast/forecast';
import { ForecastCredit } from '../features/forecast/forecast-credit';
import { HazardsCard } from '../features/forecast/hazards-card';
import { PlaceHeader } from '../features/forecast/place-header';
import { RainSoonCard } from '../features/forecast/rain-soon-card';
import { useSky } from '../features/forecast/sky';
import { LocationBanner } from '../features/places/location-banner';
import { SummaryPrompt } from '../features/summaries/summary-prompt';
import { SunCards } from '../features/sun/sun-cards';
import { WarningBanner } from '../features/warnings/warning-banner';
import { WarningCoverage } from '../features/warnings/warning-coverage';
import { WebcamCard } from '../features/webcam/webcam-card';
import { useActivePlace } from '../state/active-place';
import { useAppDispatch } from '../state/hooks';
import { usePhrases } from '../state/language';
import { useRefresh } from '../state/weather';
import { CardBoundaries } from '../ui/card-boundary';
import { Columns } from '../ui/columns';
import { Deferred } from '../ui/deferred';
import { IconButton } from '../ui/icon-button';
import { SkyScreen } from '../ui/sky-screen';
import { useIsWide } from '../ui/use-layout';
import type { ScreenProps } from './routes';

/** Browsers have no pull to refresh. */
const HAS_REFRESH_BUTTON = Platform.OS === 'web';

export default function MainScreen({ navigation, route }: ScreenProps<'Main'>) {
  const phrases = usePhrases();
  const dispatch = useAppDispatch();
  const place = useActivePlace();
  const sky = useSky(place);
  const isWide = useIsWide();
  const { isRefreshing, refresh } = useRefresh(place);

  const header = (
    <PlaceHeader place={place} onChangePlace={() => navigation.navigate('Places')}>
      {HAS_REFRESH_BUTTON && (
        <IconButton
          variant="sky"
          icon={RefreshCw}
          label={phrases.forecast.refresh}
          busy={isRefreshing}
          onPress={refresh}
        />
      )}
      <IconButton
        variant="sky"
        icon={Settings}
        label={phrases.settings.title}
        onPress={() => navigation.navigate('Settings')}
      />
    </PlaceHeader>
  );

  const listen = async () => dispatch((await import('./chat-screen')).listen());
  const askBar = <AskBar onOpen={() => navigation.navigate('Chat')} onListen={listen} />;

  const urgent = (
    <CardBoundaries>
      <WarningBanner place={place} onOpen={() => navigation.navigate('Warnings')} />
      <LocationBanner />
      <SummaryPrompt />
    </CardBoundaries>
  );

  const furtherCards = (
    <CardBoundaries>
      <RainSoonCard place={place} />
      <WebcamCard place={place} onPlay={() => navigation.navigate('Timelapse')} />
      <HazardsCard place={place} />
      <SunCards place={place} />
      <AirCard place={place} />
      <WarningCoverage place={place} />
      <ForecastCredit place={place} />
    </CardBoundaries>
  );

  return (
    <SkyScreen
      sky={sky}
      subject={place.id}
      header={header}
      floating={askBar}
      isRefreshing={isRefreshing}
      onRefresh={refresh}
    >
      <Columns>
        <Forecast place={place} date={route.params?.date} urgent={urgent} />
        <Deferred startsInView={isWide}>{furtherCards}</Deferred>
      </Columns>
    </SkyScreen>
  );
}
