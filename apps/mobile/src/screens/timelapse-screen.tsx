import { useEffect } from 'react';
import { Timelapse } from '../features/webcam/timelapse/timelapse';
import { useAppSelector } from '../state/hooks';
import { usePhrases } from '../state/language';
import { Screen } from '../ui/screen';
import type { ScreenProps } from './routes';

export default function TimelapseScreen({ navigation }: ScreenProps<'Timelapse'>) {
  const phrases = usePhrases();
  const webcam = useAppSelector((state) => state.timelapse);

  useEffect(() => {
    if (!webcam) navigation.popTo('Main');
  }, [webcam, navigation]);

  return (
    <Screen title={phrases.webcam.timelapse} scroll={false}>
      {webcam && <Timelapse webcam={webcam} />}
    </Screen>
  );
}
